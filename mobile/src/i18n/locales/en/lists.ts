export const lists = {
  newList: 'New list',
  renameList: 'Rename list',
  nameDialog: {
    label: 'List name',
    placeholder: 'RAF day fighter scheme',
    create: 'Create',
    required: 'Give the list a name.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
  },
  addSheet: {
    title: 'Add to a list',
    added_one: '{{count, number}} paint added to “{{list}}”',
    added_other: '{{count, number}} paints added to “{{list}}”',
    removed_one: '{{count, number}} paint removed from “{{list}}”',
    removed_other: '{{count, number}} paints removed from “{{list}}”',
  },
};
