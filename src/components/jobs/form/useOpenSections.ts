import { type RefObject, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { JobSection } from '@/features/jobForm/application/jobSections';
import { SPACING } from '@/theme/metrics';

export interface OpenSections {
  isOpen: (section: JobSection) => boolean;
  toggleSection: (section: JobSection) => void;
  /** Opens `sections`, and scrolls to the first one if it was closed. */
  revealSections: (sections: readonly JobSection[]) => void;
  handleLayout: (section: JobSection, offsetY: number) => void;
}

/** A section's position is known only after its layout, so each scroll waits for `handleLayout`. */
export function useOpenSections(
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>,
  initialSections: readonly JobSection[],
  initialScrollTarget: JobSection | undefined,
): OpenSections {
  const [openSections, setOpenSections] = useState(initialSections);
  const scrollTargetRef = useRef(initialScrollTarget);

  function isOpen(section: JobSection): boolean {
    return openSections.includes(section);
  }

  function revealSections(sections: readonly JobSection[]): void {
    const [firstSection] = sections;
    if (firstSection && !isOpen(firstSection)) scrollTargetRef.current = firstSection;
    setOpenSections([...new Set([...openSections, ...sections])]);
  }

  function toggleSection(section: JobSection): void {
    if (isOpen(section)) setOpenSections(openSections.filter((name) => name !== section));
    else revealSections([section]);
  }

  function handleLayout(section: JobSection, offsetY: number): void {
    if (section !== scrollTargetRef.current) return;
    scrollTargetRef.current = undefined;
    scrollRef.current?.scrollTo({ y: offsetY - SPACING.gap });
  }

  return { isOpen, toggleSection, revealSections, handleLayout };
}
