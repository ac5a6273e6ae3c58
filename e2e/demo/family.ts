// A sample family, made through the same calls as the app makes.
import { STAND_IN_CODE } from '../../server/src/platform/sms';
import { Person } from '../../server/src/testing/client';
import { playChats } from './chats';
import { addAnasLists, addWishes } from './lists';
import { type Cast, FAMILY, type Member, NEIGHBOUR } from './people';
import { portrait } from './portraits';
import { type Clock, Story, uploadPhoto } from './story';

export async function addFamily(url: string, clock: Clock): Promise<void> {
  const people: Person[] = [];
  const story = new Story(clock, people);
  async function join({ name, phone, face }: Member): Promise<Person> {
    const person = await Person.signIn(url, name, phone, STAND_IN_CODE);
    if (face) {
      const avatarId = await uploadPhoto(person, portrait(face));
      await person.call('updateMe', { body: { avatarId } });
    }
    people.push(person);
    return person;
  }

  story.daysAgo(35, 12, 0);
  const cast = {} as Cast;
  for (const [key, member] of Object.entries(FAMILY)) {
    cast[key] = await join(member);
  }
  for (const one of people) await one.save(...people);
  await playChats(story, cast, await addWishes(cast));

  story.minutesAgo(5);
  await addAnasLists(cast);
  // Not in Ana's Circle, so this waits among her requests.
  const neighbour = await join(NEIGHBOUR);
  await neighbour.save(cast.ana);
  await story.write(await neighbour.direct(cast.ana), [
    neighbour,
    'Hi! A parcel came for you today.',
  ]);

  story.minutesAgo(0);
  for (const one of people) await one.call('signOut');
}
