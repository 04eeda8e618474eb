export const conflicts = {
  skippedTitle: '“{{name}}” wasn’t deleted',
  skippedMessage:
    'It was changed on another device in the meantime. Delete it again if you don’t need it.',
  replacedTitle: '“{{name}}” was changed on two devices',
  replacedMessage: '{{field}}: your change replaced “{{value}}” from the other device.',
  codeLabel: 'Code',
  dismiss: 'Got it',
  announcement: 'Another device changed the same item. See Home for details.',
};
