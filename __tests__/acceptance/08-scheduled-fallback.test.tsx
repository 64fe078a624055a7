import { screen } from '@testing-library/react-native';
import { launch } from '../support/app';
import { sanDiego } from '../support/cities';

test('a San Diego train that the feed omits shows its timetable time, tagged scheduled', async () => {
  await launch(sanDiego, {
    trips: {
      'sample-san-diego:blue-0-daily-0800': { delaySeconds: 120 },
      'sample-san-diego:blue-0-daily-0810': 'omitted',
      'sample-san-diego:blue-0-daily-0820': { delaySeconds: 120 },
    },
  });

  const [row] = screen.getAllByLabelText(/^Blue to 12th & Imperial/);
  expect(row).toHaveTextContent(/live\s*08:02\s*08:10 scheduled$/);
});
