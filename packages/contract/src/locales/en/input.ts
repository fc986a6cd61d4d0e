export const input = {
  invalid: 'This value is not valid.',
  required: 'This cannot be empty.',
  tooLong: 'This is too long.',
  phone: 'Enter a mobile number, such as 091 234567.',
  code: 'The code has six digits.',
  nationalId: 'A national ID has exactly 10 digits.',
  date: 'Enter day, month and year, such as 05.03.1985.',
  fourDigitYear: 'Write the year with four digits.',
  noSuchDate: 'There is no such date. The day comes first, then the month.',
  birthDateNotPast: 'The date of birth must be in the past.',
};
