import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { communitySummaryEndpoint } from '@philanthropy/core/community/summary-endpoint';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { communityAnnouncers } from './announcers';
import { blockAuthor, listBlocks, removeBlock } from './blocks';
import { createPost } from './create-post';
import { deletePost } from './delete-post';
import {
  getCommunitySummary,
  getGroup,
  getMyGroup,
  listGroupMembers,
  listGroups,
  listMyGroups,
} from './group-queries';
import {
  addGroupMembers,
  createGroup,
  deleteGroup,
  removeGroupMember,
  updateGroup,
} from './manage-groups';
import { markGroupRead, markThreadRead } from './mark-read';
import { deleteMembership } from './membership';
import { getModeratedPost, listModeratedPosts, moderatePost } from './moderation';
import { communityPersonalData } from './personal-data';
import { getPost, listPosts, listThreads } from './post-queries';
import { reportPost } from './report-post';

export const communityFeature: Feature = {
  routes: [
    defineRoute(communitySummaryEndpoint, getCommunitySummary),
    defineRoute(communityEndpoints.listMyGroups, listMyGroups),
    defineRoute(communityEndpoints.getMyGroup, getMyGroup),
    defineRoute(communityEndpoints.markGroupRead, markGroupRead),
    defineRoute(communityEndpoints.leaveGroup, ({ db, caller }, { id }) =>
      deleteMembership(db, caller.id, id),
    ),
    defineRoute(communityEndpoints.listThreads, listThreads),
    defineRoute(communityEndpoints.listPosts, listPosts),
    defineRoute(communityEndpoints.createPost, createPost),
    defineRoute(communityEndpoints.getPost, ({ db, caller }, { id }) => getPost(db, caller.id, id)),
    defineRoute(communityEndpoints.markThreadRead, markThreadRead),
    defineRoute(communityEndpoints.deletePost, deletePost),
    defineRoute(communityEndpoints.reportPost, reportPost),
    defineRoute(communityEndpoints.blockAuthor, blockAuthor),
    defineRoute(communityEndpoints.listBlocks, listBlocks),
    defineRoute(communityEndpoints.removeBlock, removeBlock),
    defineRoute(communityStaffEndpoints.createGroup, createGroup),
    defineRoute(communityStaffEndpoints.updateGroup, updateGroup),
    defineRoute(communityStaffEndpoints.deleteGroup, deleteGroup),
    defineRoute(communityStaffEndpoints.listGroups, listGroups),
    defineRoute(communityStaffEndpoints.getGroup, ({ db }, { id }) => getGroup(db, id)),
    defineRoute(communityStaffEndpoints.listGroupMembers, listGroupMembers),
    defineRoute(communityStaffEndpoints.addGroupMembers, addGroupMembers),
    defineRoute(communityStaffEndpoints.removeGroupMember, removeGroupMember),
    defineRoute(communityStaffEndpoints.listModeratedPosts, listModeratedPosts),
    defineRoute(communityStaffEndpoints.getModeratedPost, getModeratedPost),
    defineRoute(communityStaffEndpoints.moderatePost, moderatePost),
  ],
  announcers: communityAnnouncers,
  personalData: communityPersonalData,
};
