import libraryMock from "@gorhom/bottom-sheet/mock";

const { default: MockSheet, BottomSheetView } = libraryMock;

export { BottomSheetView };

// The library's mock leaves out the handle, which holds a sheet's title and its close button.
export default function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <MockSheet>
      <Handle />
      {children}
    </MockSheet>
  );
}
