import { createClientFixture } from '@/dev/data/recordFixtures';
import { searchClients } from '@/domain/clients/clientSearch';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const { clients } = createTestPlanner({
  clients: [
    createClientFixture({ name: 'Zoë Carter', phone: '+1 (555) 0171' }),
    createClientFixture({ name: 'ada Brook', note: 'Prefers the café (C++ exam)' }),
    createClientFixture({ name: 'Émile Núñez' }),
  ],
});

function searchNames(query) {
  return searchClients(clients, query).map(({ name }) => name);
}

describe('searchClients', () => {
  it('lists every client in name order for a blank query', () => {
    expect(searchNames(' ')).toEqual(['ada Brook', 'Émile Núñez', 'Zoë Carter']);
  });

  it.each([
    ['a name without its accents and case', 'NUNEZ', 'Émile Núñez'],
    ['words in any order', 'carter zoe', 'Zoë Carter'],
    ['a note', 'cafe', 'ada Brook'],
    ['a phone in another format', '555-0171', 'Zoë Carter'],
    ['regular expression characters literally', '(c++', 'ada Brook'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it.each(['null', '--'])('matches nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});
