// Finds what a browser renders without complaint, and a phone does not.
import { StyleSheet } from 'react-native';

const isControl = ({ type, props }) => type === 'TextInput' || Boolean(props.accessible && props.onClick);

const getLabel = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

/** Lists the problems in `node`, a host element or string from `screen.toJSON()`, and in its descendants. */
export function findNativeProblems(node, ancestors = []) {
  if (typeof node === 'string') {
    const isInText = ancestors.some(({ type }) => type === 'Text');
    return isInText ? [] : [`"${node}" is outside a <Text>`];
  }

  const problems = [];
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    problems.push(`"${getLabel(node)}" is inside an accessible element, where VoiceOver cannot reach it`);
  }
  const { fontFamily, fontWeight = 400 } = StyleSheet.flatten(node.props.style) ?? {};
  if (fontFamily?.startsWith('Inter') && (fontWeight === 'bold' || Number(fontWeight) >= 700)) {
    problems.push(`fontWeight ${fontWeight} makes Android replace ${fontFamily} with the system font`);
  }
  const children = node.children ?? [];
  return [...problems, ...children.flatMap((child) => findNativeProblems(child, [...ancestors, node]))];
}
