/** `deep` stands under white, and is the name in the light theme; `bright` is the name in the dark one. */
export const PEOPLE_COLORS = [
  { deep: '#DD004E', bright: '#FF4E8C' },
  { deep: '#006DDB', bright: '#0D86FF' },
  { deep: '#A06100', bright: '#FF9F0A' },
  { deep: '#167F57', bright: '#1FB37A' },
  { deep: '#8048F6', bright: '#996CF8' },
  { deep: '#D23200', bright: '#FF6B3D' },
  { deep: '#217989', bright: '#30B0C7' },
  { deep: '#5856D6', bright: '#7E7DDF' },
] as const;

function pairOf(id: string): (typeof PEOPLE_COLORS)[number] {
  let sum = 0;
  for (let at = 0; at < id.length; at++) {
    sum = (sum * 31 + id.charCodeAt(at)) % 65_521;
  }
  return PEOPLE_COLORS[sum % PEOPLE_COLORS.length]!;
}

/** The ground of a person's or a group's avatar, the same on every screen and device. */
export const avatarColor = (id: string): string => pairOf(id).deep;

/** A person's name, on a page or in an incoming bubble. */
export const senderTextColor = (id: string, dark: boolean): string =>
  pairOf(id)[dark ? 'bright' : 'deep'];
