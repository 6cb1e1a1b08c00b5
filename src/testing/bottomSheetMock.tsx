import { useImperativeHandle, useState } from "react";

/** The library's own mock always renders a modal's content. This one renders it only while presented. */
export function BottomSheetModalMock({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      queueMicrotask(onDismiss);
    },
  }));
  return isPresented ? children : null;
}
