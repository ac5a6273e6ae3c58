// Five weeks of Ana's chats, which lead up to Grandma's birthday picnic.
import { upload } from '../../server/src/media/testing/uploads';
import type { Cast } from './people';
import { beach, cake, lake, pots, tulips } from './pictures';
import { photos, type Story } from './story';
import { birthdayTune } from './tune';

const dawn = () => lake('#5aa6d8', '#dff1f7');
const dusk = () => lake('#4b4a86', '#f6a56b');

export async function playChats(
  story: Story,
  cast: Cast,
  kiteId: string,
): Promise<void> {
  const { ana, ben, rosa, cy, mum, dad, imani, mei, tomas, jonas } = cast;

  story.daysAgo(34, 18, 5);
  const riveras = await story.group(
    'The Riveras',
    [ana, ben, rosa, cy, mum, dad, tomas],
    dusk(),
  );
  await story.talk(
    riveras,
    [ana, 'Everyone is here at last. Say hello, Grandma!'],
    [rosa, 'HELLO. Is this the family one?', [cy, '😂'], [ben, '❤️']],
    [dad, 'It is, Mamá'],
  );

  story.daysAgo(26, 9, 40);
  await story.talk(
    await story.direct(jonas, ana),
    [jonas, 'The plumber I told you about: (202) 555-0143, or fix@example.com'],
    [ana, 'You saved our kitchen. Thank you!'],
  );

  story.daysAgo(19, 16, 20);
  await story.talk(
    await story.direct(tomas, ana),
    [
      tomas,
      await photos(tomas, [beach('#9fd8f0', 200)], 'She floats!'),
      [ana, '😮'],
    ],
    [ana, 'Two years in the garage were worth it'],
    [tomas, 'Come sailing in June ⛵'],
  );

  story.daysAgo(12, 19, 30);
  const books = await story.group('Book club', [mei, ana, imani, jonas]);
  await story.talk(
    books,
    [mei, 'Next up is _Middlemarch_. Chapters 1 to 12'],
    [jonas, 'It is 880 pages, Mei'],
    [imani, 'Start tonight, then', [ana, '😂'], [mei, '😂']],
  );
  await ana.call('updateChatSettings', {
    params: books,
    body: { mute: 'always' },
  });

  story.daysAgo(9, 11, 15);
  await story.talk(
    await story.direct(mei, ana),
    [mei, await photos(mei, [pots()], 'Fresh from the kiln')],
    [ana, 'I need to learn this'],
    [mei, 'Tuesdays at seven. Wear old clothes'],
  );

  story.daysAgo(6, 8, 10);
  await story.talk(
    await story.direct(dad, ana),
    [dad, 'Did you check the tyres?'],
    [ana, 'Yes, Dad'],
    [dad, 'And the spare?'],
    [ana, '…I will today'],
  );

  story.daysAgo(4, 17, 45);
  const surprise = await story.group(
    'Rosa turns 80',
    [mum, ana, ben, cy, dad],
    cake(),
  );
  const list = Buffer.from('Blanket\nCake\nLemonade\nSun hats\n');
  const file = await upload(mum, 'file', list, 'What to bring.txt');
  await story.talk(
    surprise,
    [mum, 'She thinks it is *only a picnic*. Not a word!'],
    [mum, { attachmentIds: [file.id] }, [ben, '👍']],
    [ana, await photos(ana, [cake()], 'My trial run'), [mum, '❤️'], [cy, '😮']],
  );

  story.daysAgo(3, 7, 5);
  await story.talk(
    await story.group(
      'Saturday runners',
      [imani, ana, jonas, ben],
      beach('#f7b98a', 440),
    ),
    [imani, 'River loop at ~seven~ eight?'],
    [ana, 'Eight is kinder'],
    [jonas, '👍'],
  );

  story.daysAgo(2, 18, 50);
  await story.talk(
    await story.direct(rosa, ana),
    [rosa, await photos(rosa, [tulips('#f4c430', '#dcefe0')], 'Ya salieron')],
    [ana, '¡Qué bonitos, abuela! Hasta el domingo'],
  );

  story.daysAgo(1, 13, 25);
  const tune = await upload(cy, 'voice', await birthdayTune());
  await story.talk(
    await story.direct(cy, ana),
    [ana, 'How is the song coming along?'],
    [cy, { attachmentIds: [tune.id] }],
  );

  story.minutesAgo(190);
  await story.write(
    await story.direct(imani, ana),
    [imani, 'I got the job!!'],
    [imani, 'Call me when you can 🎉'],
  );

  story.minutesAgo(125);
  await story.talk(
    await story.direct(ana, ben),
    [ana, 'Your birthday is next. Any ideas?'],
    [ben, { text: 'Since you ask…', wishId: kiteId }, [ana, '😂']],
    [ana, 'You are 34'],
    [ben, 'It has *two* strings, Ana'],
    [ana, 'Fine. But I get a turn'],
    [ana, 'Can you drive on Sunday?'],
    [ben, 'Of course'],
  );

  story.minutesAgo(70);
  const withMum = await story.direct(mum, ana);
  await story.talk(withMum, [ana, 'Do we have candles?']);
  await story.write(withMum, [mum, 'Not eighty of them']);

  story.minutesAgo(16);
  const summer = [
    dawn(),
    beach('#9fd8f0', 200),
    tulips('#e2475f', '#fdeedd'),
    dusk(),
    beach('#f7b98a', 440),
    lake('#7fb6c9', '#fbe9c9'),
    tulips('#8b5fd0', '#e8eefb'),
  ];
  const [, question] = await story.talk(
    riveras,
    [cy, await photos(cy, summer), [ana, '❤️'], [rosa, '❤️'], [dad, '👍']],
    [ana, 'Same spot this Sunday?'],
  );
  await story.talk(
    riveras,
    [
      rosa,
      {
        text: 'Only if I may bring the empanadas',
        quotedMessageId: question.id,
      },
    ],
    [ben, 'Count me in'],
    [ben, 'I can take *four* in the car'],
    [ana, 'Then we leave at ten ☀️'],
  );
  await ana.call('updateChatSettings', {
    params: riveras,
    body: { pinned: true },
  });
}
