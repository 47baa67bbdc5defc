import { useRef } from "react";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../theme/tokens.js";
import { Stack } from "../Layout.js";
import { Footer, Page } from "../Page.js";
import { useScrollProps } from "../scrolling.js";
import { useHeight } from "../useHeight.js";
import { ScrollToFieldContext } from "./Field.js";

// A field's error is at its foot, so a tall one is shown from this far above it.
const HEIGHT_SHOWN_WITH_ERROR = 220;

/** A Page to type in. Its footer rides on the keyboard, and it scrolls the caret above both. */
export function FieldsPage({ footer, children, ...page }) {
  const insets = useSafeAreaInsets();
  const { height: footerHeight, onLayout } = useHeight();
  const scrollView = useRef(null);
  const content = useRef(null);

  function scrollToField(field) {
    field.measureLayout(content.current, (left, top, width, height) => {
      scrollView.current.scrollTo({ y: top + Math.max(0, height - HEIGHT_SHOWN_WITH_ERROR) });
    });
  }

  return (
    <Page shrinksForKeyboard={false} {...page}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + space.wide}
        {...useScrollProps(page.query?.refetch)}
      >
        <ScrollToFieldContext value={scrollToField}>
          <Stack ref={content}>{children}</Stack>
        </ScrollToFieldContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onLayout}>
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Page>
  );
}
