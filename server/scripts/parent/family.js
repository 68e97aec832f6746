import { CommandError } from '../cli/CommandError.js';
import { path } from '../cli/connection.js';
import { typedDate, typedIds } from '../cli/typedValues.js';
import { uploadIfGiven } from '../cli/upload.js';
import { cardOf, joined, tableOf } from '../cli/views.js';

const CHILD_COLUMNS = {
  Child: 'id',
  Name: 'name',
  Born: 'birthDate',
  Allergies: 'allergies',
  'Medical notes': 'medicalNotes',
  Emergency: ({ emergencyName, emergencyPhone }) => joined(emergencyName, emergencyPhone),
};
const BORN = { '--born <date>': 'the birth date, such as 2023-06-15' };
const CARE_NOTES = {
  '--allergies <text>': 'what the child must avoid',
  '--medical-notes <text>': 'what a carer must know',
  '--emergency-name <name>': 'whom to call',
  '--emergency-phone <phone>': 'their phone',
};

const childFields = ({ born, ...fields }) => ({ ...fields, birthDate: born && typedDate(born) });

const ownProfile = (api) =>
  api.get('/parent/profile').catch((error) => {
    if (error.refusal?.code !== 'not_found') throw error;
    throw new CommandError('No profile yet: set one with profile NAME.', { code: 'not_found' });
  });

export const ownChildren = async (api) => (await api.getAll('/parent/children')).items;

export const familyCommands = [
  {
    use: 'profile [name...]',
    about: 'Show your profile, or set the name and photo that providers see',
    takes: { '--photo <file>': 'a JPEG, PNG or WebP' },
    async run(api, { photo }, words) {
      const name = words.join(' ');
      if (!name && !photo) return ownProfile(api);
      const displayName = name || (await ownProfile(api)).displayName;
      return api.put('/parent/profile', { displayName, photoUrl: await uploadIfGiven(api, photo) });
    },
    show: cardOf({ Parent: 'id', Name: 'displayName', Photo: 'photoUrl' }),
  },
  {
    use: 'children',
    about: 'List your children',
    paged: true,
    run: (api, paging) => api.list('/parent/children', paging),
    show: tableOf(CHILD_COLUMNS, 'No children yet: add one with add-child.'),
  },
  {
    use: 'add-child <name...>',
    about: 'Add a child',
    needs: BORN,
    takes: CARE_NOTES,
    run: (api, options, words) =>
      api.post('/parent/children', { name: words.join(' '), ...childFields(options) }),
    show: cardOf(CHILD_COLUMNS),
  },
  {
    use: 'edit-child <child...>',
    about: "Change a child's details, given the name or id",
    takes: { '--name <name>': 'a new name', ...BORN, ...CARE_NOTES },
    async run(api, options, words) {
      if (Object.keys(options).length === 0) {
        throw new CommandError('Say what to change, such as --allergies Nuts. See --help.');
      }
      const [id] = typedIds([words.join(' ')], await ownChildren(api), 'child');
      return api.patch(path`/parent/children/${id}`, childFields(options));
    },
    show: cardOf(CHILD_COLUMNS),
  },
];
