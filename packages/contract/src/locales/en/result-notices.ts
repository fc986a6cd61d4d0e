export const resultNotices = {
  ready: {
    title: 'New test result',
    body: 'A test result for {{patient}} is ready. Open Records to see it.',
  },
  corrected: {
    title: 'Test result corrected',
    body: 'The laboratory corrected a test result for {{patient}}. Open Records to see it.',
  },
};
