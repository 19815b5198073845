/** Taps that wait for their control, and then for what they set off. */
import { act, fireEvent, screen } from '@testing-library/react-native';

const tap = (control) => act(async () => void fireEvent.press(control));

export const press = async (label) => tap(await screen.findByLabelText(label));
export const pressRole = async (role, name) => tap(await screen.findByRole(role, { name }));
export const pressButton = (name) => pressRole('button', name);

/** Saves a form while the database refuses to, then saves it again with a double tap. */
export async function failThenDoubleTapSave(connection) {
    connection.failWhen = (sql) => sql.startsWith('INSERT');
    await press('Save');
    await screen.findByText(/could not be saved/);
    connection.failWhen = () => false;
    const save = screen.getByLabelText('Save');
    fireEvent.press(save);
    fireEvent.press(save);
}
