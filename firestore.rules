rules_version = '2';

// Whatever is not allowed here is denied. A plan, entitlement or role can therefore be written
// only with the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid}/{collectionName}/{documentId} {
      function isOwnedSyncCollection() {
        return request.auth != null
          && request.auth.uid == uid
          && collectionName in ['hosts', 'groups', 'settings', 'snippets'];
      }

      function isReservedId() {
        return documentId.lower().matches('(plan|entitlement|subscription|role)s?');
      }

      // The size limit equals MAX_BLOB_LENGTH in src/services/sync/syncDocument.ts.
      function isSyncDocument(data) {
        let fields = ['id', 'updatedAt', 'deleted', 'blob'];
        return data.keys().hasAll(fields) && data.keys().hasOnly(fields)
          && !isReservedId()
          && data.id == documentId
          && data.updatedAt is int && data.updatedAt >= 0
          && data.deleted is bool
          && data.blob is string && data.blob.size() <= 262144;
      }

      allow read: if isOwnedSyncCollection();
      allow create: if isOwnedSyncCollection() && isSyncDocument(request.resource.data);
      allow update: if isOwnedSyncCollection()
        && isSyncDocument(resource.data)
        && isSyncDocument(request.resource.data)
        && request.resource.data.updatedAt > resource.data.updatedAt;
      // Used by a passphrase reset. Deleting a record writes a tombstone instead.
      allow delete: if isOwnedSyncCollection() && isSyncDocument(resource.data);
    }
  }
}
