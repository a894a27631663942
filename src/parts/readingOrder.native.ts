// VoiceOver and TalkBack order cells by where they are drawn, so there is nothing to restore.

export const cellMark: (index: number) => object = () => ({});

export function restoreReadingOrder(): void {}
