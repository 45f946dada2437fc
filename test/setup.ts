import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// One stub serves the four Android modules of the date and time picker.
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => jest.requireActual('./androidPickerStub').androidPickerStub,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => jest.requireActual('./androidPickerStub').androidPickerStub,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => jest.requireActual('./androidPickerStub').androidPickerStub,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => jest.requireActual('./androidPickerStub').androidPickerStub,
);

// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.clearAllMocks();
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => consoleErrors.push(format(...values)));
});

afterEach(() => expect(consoleErrors).toEqual([]));
