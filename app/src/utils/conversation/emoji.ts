const group = <Name extends string>(
  name: Name,
  emoji: string,
): { name: Name; emoji: string[] } => ({ name, emoji: emoji.split(' ') });

export const QUICK_EMOJI = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

/** Those that people react with, all old enough for Android 10 to draw. */
export const EMOJI_GROUPS = [
  group(
    'faces',
    '😀 😁 😂 🤣 😊 😇 🙂 😉 😍 🥰 😘 😋 😜 🤪 😎 🤩 🥳 🤗 🤭 🤫 🤔 🤨 😐 🙄 😏 😬 😅 😌 😴 🤒 🤢 🤯 😮 😳 🥺 😢 😭 😱 😤 😡',
  ),
  group(
    'gestures',
    '👍 👎 👏 🙌 🙏 🤝 👌 ✌️ 🤞 👋 💪 🤷 🤦 👀 ❤️ 🧡 💛 💚 💙 💜 🖤 💔 💕 💋',
  ),
  group(
    'nature',
    '🐶 🐱 🙈 🦄 🌹 🌻 🍀 🌈 ☀️ 🌙 ❄️ 🔥 🍎 🍓 🍕 🍔 🍿 🍦 🍰 🍫 ☕ 🍺 🍷 🥂',
  ),
  group(
    'things',
    '🎉 🎂 🎁 🎈 🎄 💐 🏆 ⚽ 🎵 📷 🏠 🚗 ✈️ 🏖️ 💡 ⏰ ⭐ ✨ 💯 ✅ ❌ ❓ ❗ 💤',
  ),
];
