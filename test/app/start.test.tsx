import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { standInServices } from '../standIns';

test('a failed read is never taken for an empty library', async () => {
  const services = standInServices();
  jest
    .spyOn(services.keyValue, 'getAllKeys')
    .mockRejectedValueOnce(new Error());
  render(<App services={services} />);

  await screen.findByText("Your signs couldn't be opened");
  expect(screen.queryByRole('tab', { name: 'Gallery' })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeTruthy();
});
