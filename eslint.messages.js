/** A single token that is not a capitalized word: a code, key, icon, unit symbol, color or path. */
const CODE_PATTERN = '^(?![A-Z][a-z]+([-.…:!?].*)?$)\\S+$';

const TEXT_PROPERTY =
  '/^(label|title|description|message|placeholder)$|(-l|L)abel$|(?<!danger)Text$/';

/** Text that `no-unlocalized-strings` is set to ignore: a `name`, or a single lowercase word. */
const BARE_TEXT_SELECTORS = [
  'Property[key.name="name"] > Literal[value=/ /]',
  'JSXText[value=/^\\s*[a-z]+\\s*$/]',
  `JSXAttribute[name.name=${TEXT_PROPERTY}] > Literal[value=/^[a-z]+$/]`,
  `Property[key.name=${TEXT_PROPERTY}]:not(CallExpression[callee.name=/^(t|msg)$/] *) > Literal[value=/^[a-z]+$/]`,
  ':not(TaggedTemplateExpression) > TemplateLiteral:not(:matches(CallExpression[callee.name=/^(t|msg|plural|select)$/], NewExpression) *) > TemplateElement[value.raw=/^( [a-z]+ ?|[a-z]+:? )$/]',
];

exports.MESSAGE_RULES = {
  'lingui/no-single-variables-to-translate': 'error',
  'lingui/no-unlocalized-strings': [
    'error',
    {
      ignore: [CODE_PATTERN, '^Sparebyte$', '^rotate\\('],
      // Route names.
      ignoreNames: ['name', 'route', 'routeName', 'initialRouteName', 'screen'],
      ignoreFunctions: ['Error', 'RangeError', 'TypeError', 'navigation.*', 'StackActions.*'],
    },
  ],
  'lingui/t-call-in-function': 'error',
};

exports.MESSAGE_SYNTAX_RESTRICTIONS = [
  ...BARE_TEXT_SELECTORS.map((selector) => ({
    selector,
    message: 'String not marked for translation. Wrap it with t`` or plural().',
  })),
  {
    selector: 'CallExpression[callee.name=/^(plural|select|format[A-Z].*)$/]:not(:function *)',
    message: 'No locale is active while a module loads. Move this call into a function.',
  },
  {
    selector: 'TaggedTemplateExpression ConditionalExpression > Literal[value=/[a-z]/i]',
    message: 'A string in a placeholder is not translated. Write one message for each case.',
  },
];
