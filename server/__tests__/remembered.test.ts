import { remembered } from '../remembered';

it('works out the answer to each text once, even when it is null', () => {
  const answerTo = jest.fn((text) => (text === 'known' ? 1 : null));

  const answers = ['known', 'unknown', 'known', 'unknown'].map(remembered(answerTo));

  expect(answers).toEqual([1, null, 1, null]);
  expect(answerTo).toHaveBeenCalledTimes(2);
});
