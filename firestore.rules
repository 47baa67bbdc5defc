rules_version = '2';

// Whatever is not allowed here is denied. Editorial documents are written only by Cloud Functions,
// which check the owner; locked content is read only through them too.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A deleted account's token stays valid for up to an hour.
    function isExistingUser(userId) {
      let tombstoneId = hashing.sha256(userId).toHexString().lower();
      return isUser(userId) && !exists(/databases/$(database)/documents/tombstones/$(tombstoneId));
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields)
        && request.resource.data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function keeps(field) {
      return request.resource.data[field] == resource.data[field];
    }

    // A query with no limit fails this, so no one request takes a whole collection.
    function listsAtMost(count) {
      return request.query.limit <= count;
    }

    match /competitions/{id} { allow get; allow list: if listsAtMost(300); }
    match /directories/{id} { allow get; allow list: if listsAtMost(20); }
    match /seasons/{id} { allow get; allow list: if listsAtMost(100); }
    match /grounds/{id} { allow get; allow list: if listsAtMost(100); }
    match /clubs/{id} { allow get; allow list: if listsAtMost(100); }
    match /teams/{id} { allow get; allow list: if listsAtMost(300); }
    match /players/{id} { allow get; allow list: if listsAtMost(200); }
    match /matches/{id} { allow get; allow list: if listsAtMost(1000); }
    match /matches/{id}/events/{eventId} { allow get; allow list: if listsAtMost(500); }
    match /matchRevisions/{id} { allow get; }
    match /tables/{id} { allow get; }
    match /scorerLists/{id} { allow get; }
    match /stagePlans/{id} { allow get; }
    match /brackets/{id} { allow get; allow list: if listsAtMost(100); }
    match /matchdayLists/{id} { allow get; }
    match /weeks/{id} { allow get; }
    match /liveShards/{id} { allow get; allow list: if listsAtMost(100); }
    match /columns/{id} { allow get; allow list: if listsAtMost(100); }
    match /feed/{id} { allow get; allow list: if listsAtMost(100); }
    match /media/{id} { allow get; allow list: if listsAtMost(100); }

    match /roles/{userId} { allow get: if isUser(userId); }
    match /entitlements/{userId} { allow get: if isUser(userId); }
    match /credits/{id} { allow read: if isUser(resource.data.userId); }
    match /purchases/{id} { allow read: if isUser(resource.data.userId); }
    match /staleCopies/{id} { allow read: if isUser(resource.data.editorId); }
    match /proposals/{id} { allow read: if request.auth.uid in resource.data.readerIds; }

    match /recordRequests/{id} {
      allow read: if isUser(resource.data.ownerId) || isUser(resource.data.askerId);
    }

    match /users/{userId} {
      function isProfile() {
        return hasExactly(['email', 'displayName', 'createdAt'])
          && request.resource.data.email == request.auth.token.email
          && isText(request.resource.data.displayName, 60)
          && request.resource.data.createdAt is int;
      }

      allow get: if isUser(userId);
      allow create: if isExistingUser(userId) && isProfile();
      allow update: if isExistingUser(userId) && isProfile() && keeps('createdAt');
    }

    // The server creates a follow, since only it can count an account's.
    match /follows/{followId} {
      function isSwitches(notify) {
        return notify.keys().hasOnly(['change', 'start', 'goal', 'final', 'report', 'photos'])
          && notify.change is bool
          && notify.start is bool
          && notify.goal is bool
          && notify.final is bool
          && notify.report is bool
          && notify.photos is bool;
      }

      function changesOnlySwitches() {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['notify'])
          && isSwitches(request.resource.data.notify);
      }

      // The id starts with its owner's, so this also holds for a follow that is already gone.
      function isOwn() {
        return isUser(followId.split(':')[0]);
      }

      allow read: if isUser(resource.data.userId);
      allow update: if isOwn() && changesOnlySwitches();
      allow delete: if isOwn();
    }
  }
}
