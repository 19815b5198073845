import { fireEvent, screen } from '@testing-library/react-native';
import * as cast from '@/hamburg/cast';
import { openApp } from './open-app';

afterEach(() => jest.restoreAllMocks());

test.each([
    ['/chart/deleted/positions', 'Chart not found'],
    ['/chart/moment/positions?moment=%7B', 'Chart not found'],
    ['/nowhere', 'Nothing here'],
])('%s gets a screen that leads back to the charts', async (address, title) => {
    await openApp(address);
    await screen.findByText(title);
    fireEvent.press(screen.getByRole('button', { name: 'Go to my charts' }));
    expect(await screen.findByRole('tab', { name: 'Charts' })).toBeSelected();
});

test('a database that will not open is reported, and can be tried again', async () => {
    await openApp('/', (_stores, services) =>
        jest.spyOn(services, 'openConnection').mockRejectedValueOnce(new Error('locked')),
    );
    await screen.findByText('Your data could not be opened');
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByRole('tab', { name: 'Charts' })).toBeSelected();
});

test('a screen that crashes says so, and recovers', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const broken = jest.spyOn(cast, 'castChart').mockImplementation(() => {
        throw new Error('broken');
    });
    await openApp('/chart/sample/positions');
    await screen.findByText('Something went wrong');
    broken.mockRestore();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('24°08′58″ Gemini')).toBeOnTheScreen();
});
