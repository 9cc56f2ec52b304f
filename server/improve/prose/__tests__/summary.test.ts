import { summaryOf } from '../summary';

describe('summaryOf', () => {
  it('stops at the end of a sentence', () => {
    const summary = summaryOf('The lot looks out on Mt. Marten. '.repeat(50));

    expect(summary).toBe('The lot looks out on Mt. Marten. '.repeat(10).trim());
  });

  it('leaves out headings, pointers and old notices', () => {
    const html = `<h2>Winter Use</h2><p>The gate is shut as of May 2021. We hope to fix it.</p>
      <p>The lot holds ten cars. A map can be found here.</p>`;

    expect(summaryOf(html)).toBe('The lot holds ten cars.');
  });

  it('gives nothing for a description that only repeats the name', () => {
    expect(summaryOf('UPPER MARTEN CREEK LOT (Snowpark)')).toBeUndefined();
  });
});
