import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/app/renderApp';
import { buildLink } from '../../../test/fixtures/content';

function openMore(links) {
  return renderApp({ path: 'more', responses: { '/links': links } });
}

test('lists each link’s title and description, in the editor’s order', async () => {
  const ferryLink = buildLink({ id: 'ferry', title: 'Ferry', description: '', order: 2 });

  await openMore([ferryLink, buildLink({ order: 1 })]);

  const [firstCard, secondCard] = screen.getAllByRole('link');
  expect(firstCard).toHaveAccessibleName('Metro, Train times');
  expect(secondCard).toHaveAccessibleName('Ferry');
});

test('says when no link is published', async () => {
  await openMore([]);

  expect(screen.getByText('No links published yet')).toBeOnTheScreen();
});

test('does not store a link that is not https', async () => {
  const { adapters } = await openMore([buildLink({ url: 'http://metro.test/' })]);

  expect(adapters.storage.items.has('links')).toBe(false);
});
