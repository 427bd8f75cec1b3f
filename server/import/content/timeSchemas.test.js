import { createInstantSchema, dateSchema, departuresSchema } from './timeSchemas.js';

const instantSchema = createInstantSchema('Asia/Hong_Kong');

describe('departures', () => {
  test.each([
    '08:15',
    '8:15',
    '0815',
    '815',
    '8.15',
    '8:15 AM',
    '8:15a.m.',
    '08:15:00',
    '8:15:00 am',
    '０８：１５',
    '上午 8:15',
    '8:15:00 上午',
  ])('reads %s as 08:15', (text) => {
    expect(departuresSchema.parse(text)).toEqual(['08:15']);
  });

  test.each([
    ['5:50 PM', '17:50'],
    ['6pm', '18:00'],
    ['12:05 PM', '12:05'],
    ['12:05 AM', '00:05'],
    ['下午6:30', '18:30'],
    ['24:15', '24:15'],
  ])('reads %s as %s', (text, expected) => {
    expect(departuresSchema.parse(text)).toEqual([expected]);
  });

  test.each([' ', ',', ', ', ';', '\n', '，', '、'])('splits times on %j', (separator) => {
    expect(departuresSchema.parse(`8:15 AM${separator}9:00 AM`)).toEqual(['08:15', '09:00']);
  });

  test('sorts the times, with 24:15 last', () => {
    expect(departuresSchema.parse('24:15 10:00 9:00')).toEqual(['09:00', '10:00', '24:15']);
  });

  test('keeps a repeated time once', () => {
    expect(departuresSchema.parse('8:15 08:15')).toEqual(['08:15']);
  });

  test.each([
    '8',
    '8:5',
    '8.3',
    '8:60',
    '28:00',
    '13:00 PM',
    '08:15:30',
    '0.25',
    '8:00-9:00',
    'noon',
  ])('refuses %s', (text) => {
    expect(() => departuresSchema.parse(text)).toThrow('is not a time');
  });

  test.each(['5:50, 6:00, 6:10 PM', '5:50 6:10 PM 22:15', '下午5:50、6:00、6:10'])(
    'refuses %s, in which one PM may apply to several times',
    (text) => {
      expect(() => departuresSchema.parse(text)).toThrow('is ambiguous');
    }
  );

  test.each(['8:15 5:50 PM', '8:15 下午5:50', '下午5:50 上午8:15', '8:15 上午 5:50 下午'])(
    'reads %s as a morning and an afternoon time',
    (text) => {
      expect(departuresSchema.parse(text)).toEqual(['08:15', '17:50']);
    }
  );
});

describe('dates', () => {
  test.each([
    '2027-01-25',
    '2027/1/25',
    '20270125',
    '25/1/2027',
    '1/25/2027',
    '1/25/27',
    '25.01.2027',
    '25 Jan 2027',
    '25-Jan-27',
    'January 25, 2027',
    '2027年1月25日',
  ])('reads %s', (text) => {
    expect(dateSchema.parse(text)).toBe('2027-01-25');
  });

  test('reads a date whose day equals its month', () => {
    expect(dateSchema.parse('2/2/2027')).toBe('2027-02-02');
  });

  test('gives both readings of an ambiguous date', () => {
    expect(() => dateSchema.parse('01/02/2027')).toThrow("Type '2027-02-01 or '2027-01-02,");
  });

  test.each(['2027-02-30', '25 Jan', '46537', '2027111', '0227-01-25'])('refuses %s', (text) => {
    expect(() => dateSchema.parse(text)).toThrow('is not a date');
  });
});

describe('dates with times', () => {
  test.each([
    '2027-01-25 18:00',
    '2027-01-25T18:00',
    '25/1/2027 6:00:00 PM',
    '25 Jan 2027, 6pm',
    '2027年1月25日下午6:00',
    '25/1/2027 6:00 下午',
    '2027-01-25T10:00:00Z',
    '2027-01-25T10:00Z',
    '2027-01-25T18:00:00+08:00',
  ])('reads %s as 18:00 in Hong Kong', (text) => {
    expect(instantSchema.parse(text)).toBe('2027-01-25T10:00:00.000Z');
  });

  test('refuses a time that runs past the last supported year', () => {
    expect(() => instantSchema.parse('2099-12-31 27:59')).toThrow('from 2000 to 2099');
  });

  test('uses the offset that applies just after a clock change', () => {
    const schema = createInstantSchema('America/New_York');

    expect(schema.parse('2027-03-14 03:00')).toBe('2027-03-14T07:00:00.000Z');
  });

  test('drops a fraction of a second, which the database does not store', () => {
    expect(instantSchema.parse('2027-01-25T10:00:00.700Z')).toBe('2027-01-25T10:00:00.000Z');
  });

  test.each(['2027-01-25', '25 Jan 2027', '18:00', '2027-01-25 18:75'])('refuses %s', (text) => {
    expect(() => instantSchema.parse(text)).toThrow('is not a date and time');
  });
});
