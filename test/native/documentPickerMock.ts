export const documentPickerMock = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { zip: 'zip', allFiles: 'allFiles' },
  isErrorWithCode: (error: object): boolean => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  releaseLongTermAccess: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(),
};

/** On iOS the rejection is a plain object, not an Error. */
export const CANCELLATION = { code: 'OPERATION_CANCELED' };
