import { shareDocument } from './share-document';

// The JavaScript of expo-sharing and expo-print runs here, over stand-ins for their native modules.
const mockShare = jest.fn();
jest.mock('expo-sharing/build/src/SharingNativeModule', () => ({
  __esModule: true,
  default: { shareAsync: (uri: string) => mockShare(uri) },
}));
jest.mock('expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: { printToFileAsync: async () => ({ uri: 'file:///printed.pdf' }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: class {
    uri = 'file:///shared/certificate.pdf';
    move() {}
  },
}));

const certificate = { fileName: 'certificate', title: 'Certificate', render: () => '<p>HC1</p>' };

beforeEach(() => jest.useFakeTimers());

test('sharing ends although iOS never answers after Print and Cancel', async () => {
  mockShare.mockReturnValue(new Promise(() => {}));
  const ended = jest.fn();
  void shareDocument(certificate).then(ended);
  await jest.advanceTimersByTimeAsync(1000);
  expect(mockShare).toHaveBeenCalledWith('file:///shared/certificate.pdf');
  expect(ended).toHaveBeenCalled();
});

test('a share sheet that does not open is still a failure', async () => {
  mockShare.mockRejectedValue(new Error('no view controller'));
  await expect(shareDocument(certificate)).rejects.toThrow('no view controller');
});
