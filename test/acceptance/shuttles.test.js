import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../app/renderApp.js';
import { buildShuttle } from '../fixtures/content.js';

test('on a weekday at 10:02, the campus tab marks 10:15 as next', async () => {
  await renderApp({
    nowMs: Date.parse('2027-01-11T10:02:00+08:00'),
    responses: { '/shuttles': [buildShuttle({ departures: ['10:00', '10:15'] })] },
  });

  await pressControl('Shuttles', 'tab');
  await pressControl('Campus shuttle', 'tab');

  expect(screen.getByLabelText('10:15, next departure, To HKUST')).toHaveTextContent('10:15Next');
  expect(screen.getByLabelText('10:00, departed, To HKUST')).toHaveTextContent('10:00');
});
