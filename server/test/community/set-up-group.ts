import { createMember } from '../support/account-factories';
import { createGroup, createPost } from '../support/community-factories';

/** A group of two members, with one thread by `author`. */
export async function setUpGroup(app) {
  const author = await createMember(app, { display_name: 'Ada Author' });
  const reader = await createMember(app, { display_name: 'Remy Reader' });
  const group = await createGroup(app, [author, reader]);
  const post = await createPost(author, group, 'Who funds coaches?');
  return { author, reader, group, post };
}
