import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getLibrary, getResource, listResources } from './queries';
import { createResource, deleteResource, updateResource } from './save-resource';

export const libraryFeature: Feature = {
  routes: [
    defineRoute(libraryEndpoints.listResources, listResources),
    defineRoute(libraryEndpoints.getResource, getResource),
    defineRoute(libraryEndpoints.getLibrary, getLibrary),
    defineRoute(libraryEndpoints.createResource, createResource),
    defineRoute(libraryEndpoints.updateResource, updateResource),
    defineRoute(libraryEndpoints.deleteResource, deleteResource),
  ],
};
