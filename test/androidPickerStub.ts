let resolveDialog: (result: object) => void;

export const androidPickerStub = {
  open: jest.fn(
    (_options: { value: number }) => new Promise((resolve) => (resolveDialog = resolve)),
  ),
  dismiss: jest.fn(),
};

/** Answers the open dialog with a result in the native module's format. */
export function resolveAndroidPicker(result: object) {
  resolveDialog(result);
}
