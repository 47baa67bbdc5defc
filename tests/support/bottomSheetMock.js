import libraryMock from "@gorhom/bottom-sheet/mock";
import { createContext, useContext } from "react";

const { default: MockSheet, BottomSheetView } = libraryMock;
const SheetContext = createContext(null);

export { BottomSheetView };
export const BottomSheetBackdrop = ({ children }) => children;
export const useBottomSheet = () => useContext(SheetContext);

// The library's mock leaves out the backdrop, and the handle with a sheet's title and close button.
export default function BottomSheet({
  backdropComponent: Backdrop,
  handleComponent: Handle,
  onClose,
  children,
}) {
  return (
    <MockSheet>
      <SheetContext value={{ close: onClose }}>
        <Backdrop />
      </SheetContext>
      <Handle />
      {children}
    </MockSheet>
  );
}
