import { linksResource } from './linksResource.js';
import { setUpContentImporter } from '../../../test/server/contentFiles.js';
import { listLinks } from '../../db/links.js';

const { importCsv, getPool } = setUpContentImporter();

async function publishLinks(...lines) {
  await importCsv(linksResource, lines);
  return listLinks(getPool());
}

test('a link needs only a title and a URL', async () => {
  expect(await publishLinks('title,url', 'Ferry,Https://ferry.example')).toEqual([
    {
      id: expect.any(String),
      title: 'Ferry',
      description: '',
      url: 'https://ferry.example',
      order: 1,
      icon: 'link',
      translations: {},
    },
  ]);
});

test('links keep the order of the file', async () => {
  const links = await publishLinks('title,url', 'B,https://b.example', 'A,https://a.example');

  expect(links.map((link) => link.title)).toEqual(['B', 'A']);
});

test('an order can have the full-width digits of a Chinese keyboard', async () => {
  const links = await publishLinks('title,url,order', 'A,https://a.example,１２');

  expect(links).toMatchObject([{ order: 12 }]);
});

test('the order column overrides the order of the file', async () => {
  const links = await publishLinks(
    'title,url,order',
    'A,https://a.example,10',
    'B,https://b.example,9'
  );

  expect(links.map((link) => link.title)).toEqual(['B', 'A']);
});

test.each([
  'http://ferry.example',
  'ferry.example',
  'data:text/html;a',
  'https://',
  'https://user:secret@ferry.example',
  'https://ferry.example/a b',
])('refuses the URL %s', async (url) => {
  await expect(publishLinks('title,url', `Ferry,${url}`)).rejects.toThrow(
    'is not an https address'
  );
});
