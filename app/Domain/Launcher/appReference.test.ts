import { createInstalledApp } from '@dev/Fakes/placeholderApps';

import { getAppKey, toAppReference, updateReferences } from './appReference';

const search = createInstalledApp('Search');
const voiceSearch = { ...search, label: 'Voice Search', activityName: 'Voice' };

describe('getAppKey', () => {
  it('joins the package, the activity and the profile', () => {
    expect(getAppKey({ packageName: 'a.b', activityName: 'Main', profileSerial: 10 })).toBe(
      'a.b/Main#10',
    );
  });
});

describe('updateReferences', () => {
  it('follows an app to a new activity with the same label', () => {
    const references = updateReferences([search], [{ ...search, activityName: 'NewIcon' }]);

    expect(references).toMatchObject([{ activityName: 'NewIcon' }]);
  });

  it('does not move a reference to a different activity of the package', () => {
    const references = updateReferences([voiceSearch], [search]);

    expect(references).toMatchObject([{ activityName: 'Voice' }]);
  });

  it('keeps the other fields of a reference', () => {
    const rename = { ...toAppReference(search), customLabel: 'Find' };

    const references = updateReferences([rename], [{ ...search, label: 'Suche' }]);

    expect(references).toMatchObject([{ label: 'Suche', customLabel: 'Find' }]);
  });
});
