import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { AppIcon } from '../../../src/components/AppIcon';
import { AndroidDateTimePicker, IosDateTimePicker } from '../../../src/device/DateTimePicker';
import { initializeLanguage } from '../../../src/services/language.service';

const onConfirm = jest.fn();
const onCancel = jest.fn();
const DATE_PROPS = { mode: 'date', title: 'Date', value: '2027-01-11', onConfirm, onCancel };
const TIME_PROPS = { ...DATE_PROPS, mode: 'time', value: '08:00' };
const PICKED_DATE = new Date(2027, 1, 3, 17, 5);

beforeEach(async () => {
    jest.clearAllMocks();
    await initializeLanguage();
    await i18next.changeLanguage('en');
});

describe('on Android', () => {
    const openDialog = async props => {
        await renderAsync(<AndroidDateTimePicker {...props} />);
        return DateTimePickerAndroid.open.mock.lastCall[0];
    };

    test("opens on the value's day in the phone's time zone", async () => {
        expect((await openDialog(DATE_PROPS)).value).toEqual(new Date(2027, 0, 11));
    });

    test('opens on a valid date when the value is malformed', async () => {
        expect((await openDialog({ ...DATE_PROPS, value: 'soon' })).value.getTime()).not.toBeNaN();
    });

    test('shows a 24-hour clock', async () => {
        expect(await openDialog(TIME_PROPS)).toMatchObject({ mode: 'time', is24Hour: true });
    });

    test("labels its buttons in the app's language", async () => {
        await i18next.changeLanguage('id');
        expect((await openDialog(DATE_PROPS)).negativeButton.label).toBe('Batal');
    });

    test.each([
        ['2027-02-03', DATE_PROPS],
        ['17:05', TIME_PROPS],
    ])('confirms %s', async (expectedValue, props) => {
        (await openDialog(props)).onValueChange({}, PICKED_DATE);
        expect(onConfirm).toHaveBeenCalledWith(expectedValue);
    });

    test('cancels when the dialog is dismissed', async () => {
        (await openDialog(DATE_PROPS)).onDismiss();
        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('does not reopen the dialog when its parent renders again', async () => {
        await openDialog(DATE_PROPS);
        await screen.rerenderAsync(<AndroidDateTimePicker {...DATE_PROPS} onConfirm={jest.fn()} />);
        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('closes the dialog on unmount', async () => {
        await openDialog(DATE_PROPS);
        await screen.unmountAsync();
        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
});

describe('on iOS', () => {
    const Stack = createNativeStackNavigator();

    const openSheet = async props => {
        await renderAsync(
            <PaperProvider settings={{ icon: ({ name }) => <AppIcon name={name} /> }}>
                <NavigationContainer>
                    <Stack.Navigator>
                        <Stack.Screen name="Form">{() => <IosDateTimePicker {...props} />}</Stack.Screen>
                    </Stack.Navigator>
                </NavigationContainer>
            </PaperProvider>,
            { wrapper: GestureHandlerRootView },
        );
        return screen.UNSAFE_getByType(NativeDateTimePicker);
    };

    test('confirms the selection once, on Done', async () => {
        fireEvent(await openSheet(DATE_PROPS), 'valueChange', {}, PICKED_DATE);
        fireEvent.press(screen.getByText('Done'));
        expect(onConfirm.mock.calls).toEqual([['2027-02-03']]);
    });

    test('confirms the initial value if the wheel was not moved', async () => {
        await openSheet(TIME_PROPS);
        fireEvent.press(screen.getByText('Done'));
        expect(onConfirm).toHaveBeenCalledWith('08:00');
    });

    test('cancels on Close', async () => {
        await openSheet(DATE_PROPS);
        fireEvent.press(screen.getByLabelText('Close'));
        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['en', 'en-GB'],
        ['id', 'id-ID'],
    ])('maps the language %s to the 24-hour locale %s', async (language, expectedLocale) => {
        await i18next.changeLanguage(language);
        expect((await openSheet(TIME_PROPS)).props.locale).toBe(expectedLocale);
    });
});
