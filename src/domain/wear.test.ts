import { summarizeWear } from './wear';

const buildRecords = (days) =>
  new Map(
    days.map(([date, ...itemIdLists]) => [
      date,
      { date, outfits: itemIdLists.map((itemIds) => ({ outfitId: null, itemIds })) },
    ]),
  );

it('counts an item once when two outfits of a day share it', () => {
  const summaries = summarizeWear(buildRecords([['2027-01-10', ['jeans', 'shirt'], ['jeans', 'hoodie']]]));
  expect(summaries.get('jeans').wearCount).toBe(1);
});

it('keeps the latest date when an earlier day is logged afterwards', () => {
  const summaries = summarizeWear(
    buildRecords([
      ['2027-01-10', ['jeans']],
      ['2027-01-03', ['jeans']],
    ]),
  );
  expect(summaries.get('jeans')).toEqual({ wearCount: 2, lastWornDate: '2027-01-10' });
});
