import { StyleSheet } from 'react-native';
import { loadYoga } from 'yoga-layout/load';

const loading = loadYoga();

/** IBM Plex Mono's advance and line height, as shares of its size. */
const FONT = { advance: 0.6, line: 1.3 };
const ENUMS = {
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};

function setStyle(Yoga, node, name, value) {
  const constant = (kind, word) =>
    Yoga[`${kind}_${(word || 'all').toUpperCase().replace('-', '_')}`];
  const setter = (word) => `set${word[0].toUpperCase()}${word.slice(1)}`;
  const [, kind, edge] =
    /^(margin|padding)(\w*)$/.exec(name) ?? /^(border)(\w*)Width$/.exec(name) ?? [];
  if (kind) node[setter(kind)](constant('EDGE', edge), value);
  else if (name in ENUMS) node[ENUMS[name][0]](constant(ENUMS[name][1], value));
  else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(constant('EDGE', name), value);
  else if (/gap$/i.test(name)) node.setGap(constant('GUTTER', name.slice(0, -3)), value);
  else node[setter(name)]?.(value);
}

export const textOf = (view) =>
  typeof view === 'string' ? view : view.children.map(textOf).join('');

function measureText(text, size, maxWidth) {
  const columns = Math.max(1, Math.floor((maxWidth + 0.01) / (FONT.advance * size)));
  // As many words as fit, or else as much of one word.
  const lines = text.match(new RegExp(`\\S.{0,${columns - 1}}(?=\\s|$)|\\S{${columns}}`, 'g')) ?? [
    '',
  ];
  const longest = Math.max(...lines.map(({ length }) => length));
  return { width: longest * FONT.advance * size, height: lines.length * FONT.line * size };
}

/** The style that a native view starts with. */
function nativeStyle({ type }, { width, height, insets: { top, right, bottom, left } }) {
  if (type === 'Modal') return { position: 'absolute', width, height };
  if (type === 'RCTScrollView') return { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };
  if (type !== 'RNCSafeAreaView') return {};
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}

/**
 * Each view's box on the screen. React Native keeps all of Yoga's old departures from CSS, its
 * errata. With `isLikeCss` they are off.
 */
export async function boxesOf(root, phone, isLikeCss = false) {
  const Yoga = await loading;
  const config = Yoga.Config.create();
  config.setErrata(isLikeCss ? Yoga.ERRATA_NONE : Yoga.ERRATA_ALL);
  config.setPointScaleFactor(3);

  function build(view) {
    const node = Yoga.Node.create(config);
    const own =
      view.parent?.type === 'RCTScrollView'
        ? view.parent.props.contentContainerStyle
        : view.props.style;
    const style = StyleSheet.flatten([nativeStyle(view, phone), own]);
    for (const entry of Object.entries(style))
      if (entry[1] !== undefined) setStyle(Yoga, node, ...entry);
    if (view.type === 'Text') {
      const size =
        style.fontSize * Math.min(phone.fontScale, view.props.maxFontSizeMultiplier ?? Infinity);
      node.setMeasureFunc((width) => measureText(textOf(view), size, width || 10_000));
      return { view, node, children: [] };
    }
    const children = view.children.map(build);
    children.forEach((child, index) => node.insertChild(child.node, index));
    return { view, node, children };
  }

  const boxes = new Map();
  function collect({ view, node, children }, parent) {
    const { left, top, width, height } = node.getComputedLayout();
    const corner =
      view.type === 'Modal' ? { x: 0, y: 0 } : { x: parent.x + left, y: parent.y + top };
    boxes.set(view, { ...corner, width, height });
    children.forEach((child) => collect(child, corner));
  }

  const tree = build(root);
  tree.node.calculateLayout(phone.width, phone.height);
  collect(tree, { x: 0, y: 0 });
  tree.node.freeRecursive();
  config.free();
  return boxes;
}
