import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';
import { SheetPanel, type SheetProps } from './SheetPanel';

const CoverContext = createContext<((cover: SheetProps | null) => void) | null>(
  null,
);

// Two sheets share one modal: iOS can leave one up for good when two close together.
function SheetModal(sheet: SheetProps) {
  const [cover, setCover] = useState<SheetProps | null>(null);
  const { title, onClose } = cover ?? sheet;
  return (
    <Modal
      // A link or a notification may open another screen, which it would cover.
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <CoverContext value={setCover}>
        <SheetPanel {...sheet} isCovered={!!cover} />
      </CoverContext>
      {cover && <SheetPanel {...cover} />}
    </Modal>
  );
}

/** Open for as long as it is mounted. To open a second, mount it inside the first. */
export function Sheet(sheet: SheetProps) {
  const setCover = useContext(CoverContext);
  useLayoutEffect(() => {
    setCover?.(sheet);
    return () => setCover?.(null);
  }, [setCover, sheet]);
  return !setCover && <SheetModal {...sheet} />;
}
