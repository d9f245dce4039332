import { flattenObject, mapValues, uniq } from 'es-toolkit';

import { namespaces } from '@/i18n/resources';

function listPlaceholdersByKey(strings) {
  return mapValues(flattenObject(strings), (text) => uniq(text.match(/{{.+?}}/g) ?? []).sort());
}

test.each(Object.entries(namespaces))(
  '%s has the same placeholders in both languages',
  (_name, { en, ko }) => {
    expect(listPlaceholdersByKey(ko)).toEqual(listPlaceholdersByKey(en));
  },
);
