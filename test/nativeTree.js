/** Checks of a rendered tree against rules that a phone enforces and a browser does not. */

const STRING_PROPS = ['accessibilityHint', 'accessibilityLabel', 'aria-label'];

const isElement = (node) => typeof node !== 'string';
const getChildren = (element) => element.children ?? [];
const isHidden = ({ props }) => props['aria-hidden'] || props.accessibilityElementsHidden;
const isControl = ({ type, props }) =>
  type === 'TextInput' || (props.accessible && Boolean(props.onClick));

/** Lists `node` and its descendants that a screen reader can reach. */
function listExposedElements(node) {
  if (!isElement(node) || isHidden(node)) return [];
  return [node, ...getChildren(node).flatMap(listExposedElements)];
}

function listElements(node) {
  return isElement(node) ? [node, ...getChildren(node).flatMap(listElements)] : [];
}

function getAccessibleName(node) {
  if (!isElement(node)) return node;
  if (isHidden(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? getChildren(node).map(getAccessibleName).join('');
}

const RULES = [
  {
    problem: 'text outside Text',
    list: listElements,
    isBroken: (element) => element.type !== 'Text' && !getChildren(element).every(isElement),
  },
  {
    problem: 'a string prop of another type',
    list: listElements,
    isBroken: ({ props }) => STRING_PROPS.some((name) => typeof (props[name] ?? '') !== 'string'),
  },
  {
    problem: 'a className that NativeWind does not resolve',
    list: listElements,
    isBroken: ({ props }) => Boolean(props.className),
  },
  {
    problem: 'a control without a name',
    list: listExposedElements,
    isBroken: (element) => isControl(element) && getAccessibleName(element) === '',
  },
  {
    problem: 'a button without a role',
    list: listExposedElements,
    isBroken: (element) =>
      isControl(element) && element.type !== 'TextInput' && !element.props.role,
  },
  {
    problem: 'an accessible parent that hides a control from VoiceOver',
    list: listExposedElements,
    isBroken: (element) =>
      element.props.accessible && listExposedElements(element).slice(1).some(isControl),
  },
];

/** Returns one line for each element of `tree`, a result of `toJSON()`, that breaks a rule. */
export function listNativeProblems(tree) {
  return RULES.flatMap(({ problem, list, isBroken }) =>
    list(tree)
      .filter(isBroken)
      .map((element) => `${problem}: ${element.type} "${getAccessibleName(element)}"`),
  );
}
