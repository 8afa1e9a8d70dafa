import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './settle';
import { boxesOf } from './yoga';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const resize = (width, height, insets) =>
  fireEvent(screen.getByTestId('window', { includeHiddenElements: true }), 'insetsChange', {
    nativeEvent: { frame: { x: 0, y: 0, width, height }, insets: { ...NO_INSETS, ...insets } },
  });

/** Lays the app out on a phone, and reports sizes to it until nothing moves. Returns each view's box. */
export async function layOut({ width, height, insets, fontScale = 1 }, isLikeCss) {
  const phone = { width, height, fontScale, insets: { ...NO_INSETS, ...insets } };
  await resize(width, height, insets);
  for (let pass = 0, before; pass < 8; pass++) {
    const boxes = await boxesOf(screen.root, phone, isLikeCss);
    const after = JSON.stringify([...boxes.values()]);
    if (after === before) return boxes;
    before = after;
    await settle(() =>
      boxes.forEach((layout, { props, parent }) => {
        props.onLayout?.({ nativeEvent: { layout } });
        parent?.props.onContentSizeChange?.(layout.width, layout.height);
      }),
    );
  }
  throw new Error('The layout never settles.');
}
