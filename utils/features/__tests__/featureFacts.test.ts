import { aFeature, anEvent, aTrail } from '@/test/builders/feed';
import { agencyFacts, type Fact, leadingFacts, visitFacts } from '../featureFacts';

const byLabel = (facts: Fact[]) => Object.fromEntries(facts.map((fact) => [fact.label, fact]));

it('leads with the length of a trail', () => {
  expect(leadingFacts(aTrail({ lengthM: 8047 }), 'miles')).toMatchObject([
    { label: 'Length', value: '5.0 mi' },
  ]);
});

it('leads with the elevation of a snow station', () => {
  const station = aFeature({ kind: 'station', elevationM: 1731 });

  expect(leadingFacts(station, 'kilometres')).toMatchObject([
    { label: 'Elevation', value: '1,731 m' },
  ]);
});

it('leads with the organizer of an event', () => {
  expect(leadingFacts(anEvent({ organizer: 'Ski Club' }), 'miles')).toMatchObject([
    { label: 'Organizer', value: 'Ski Club' },
  ]);
});

it('gives a snow station no rows about a visit', () => {
  expect(visitFacts(aFeature({ kind: 'station' }))).toEqual([]);
});

it('says that a bathroom is not listed, not that there is none', () => {
  const facts = byLabel(visitFacts(aFeature({ facilities: ['parking'] })));

  expect(facts.Amenities).toMatchObject({ value: 'Parking', note: 'Bathroom not listed' });
});

it('marks a value that the import inferred', () => {
  const facts = byLabel(visitFacts(aTrail({ activities: ['snowshoe'], inferred: ['activities'] })));

  expect(facts['Allowed activities'].note).toMatch(/^Inferred/);
});

it('says that grooming is a type and not a report', () => {
  const facts = byLabel(visitFacts(aTrail({ groomingType: 'multi' })));

  expect(facts.Grooming).toMatchObject({
    value: 'Classic and skate',
    note: 'The usual type, not today’s condition',
  });
});

it('does not call a trail ungroomed when its grooming is unknown', () => {
  expect(byLabel(visitFacts(aTrail({ groomingType: null }))).Grooming.value).toBe('Not stated');
});

it.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[0, 5, 6], 'Fri, Sat, Sun'],
  [[], 'Hours not listed'],
])('words the days %j as "%s"', (daysOpen, words) => {
  expect(byLabel(visitFacts(aFeature({ daysOpen })))['Days open'].value).toBe(words);
});

it('names an agency once when it is both owner and manager', () => {
  expect(agencyFacts(aFeature({ owner: 'State Parks', manager: 'State Parks' }))).toMatchObject([
    { label: 'Owner and manager', value: 'State Parks' },
  ]);
});

it('has no row for an unknown owner or manager', () => {
  expect(agencyFacts(aFeature({ owner: '', manager: '' }))).toEqual([]);
});
