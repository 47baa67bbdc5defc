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

    match /competitions/{id} { allow read; }
    match /teams/{id} { allow read; }
    match /players/{id} { allow read; }
    match /matches/{id} { allow read; }
    match /matches/{id}/events/{eventId} { allow read; }
    match /matchRevisions/{id} { allow read; }
    match /standings/{id} { allow read; }
    match /schedules/{id} { allow read; }
    match /calendarWeeks/{id} { allow read; }
    match /columns/{id} { allow read; }
    match /feed/{id} { allow read; }
    match /media/{id} { allow read; }

    match /roles/{userId} { allow get: if isUser(userId); }
    match /entitlements/{userId} { allow get: if isUser(userId); }
    match /credits/{id} { allow read: if isUser(resource.data.userId); }
    match /purchases/{id} { allow read: if isUser(resource.data.userId); }
    match /proposals/{id} { allow read: if request.auth.uid in resource.data.readerIds; }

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

    match /follows/{followId} {
      function isId(value) {
        return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
      }

      function isSwitches(notify) {
        return notify.keys().hasOnly(['start', 'goal', 'final', 'report'])
          && notify.start is bool
          && notify.goal is bool
          && notify.final is bool
          && notify.report is bool;
      }

      // A follow has its target's topic, and a player's has that of their squad too.
      function hasItsTopics(follow) {
        let topic = follow.targetType + ':' + follow.targetId;
        return follow.targetType == 'player'
          ? follow.topics == [topic, follow.topics[1]]
            && follow.topics[1].matches('squad:[A-Za-z0-9_-]{1,128}')
          : follow.topics == [topic];
      }

      function isFollow(follow) {
        return hasExactly(['userId', 'targetType', 'targetId', 'topics', 'notify', 'createdAt'])
          && follow.targetType in ['competition', 'team', 'player']
          && isId(follow.targetId)
          && followId == follow.userId + ':' + follow.targetType + ':' + follow.targetId
          && hasItsTopics(follow)
          && isSwitches(follow.notify)
          && follow.createdAt is int;
      }

      // The id starts with its owner's, so this also holds for a follow that is already gone.
      function isOwn() {
        return isUser(followId.split(':')[0]);
      }

      allow read: if isUser(resource.data.userId);
      allow create, update: if isOwn() && isExistingUser(request.resource.data.userId)
        && isFollow(request.resource.data);
      allow delete: if isOwn();
    }

    match /pushTokens/{token} {
      function isOwnPhone(phone) {
        return hasExactly(['userId', 'platform'])
          && isExistingUser(phone.userId)
          && phone.platform in ['android', 'ios']
          && token.matches('[A-Za-z0-9_:.-]{16,1000}');
      }

      // The server deletes a token, together with its place in its account's list.
      allow get: if isUser(resource.data.userId);
      allow create: if isOwnPhone(request.resource.data);
      allow update: if isOwnPhone(request.resource.data) && keeps('userId') && keeps('platform');
    }

    match /phoneLists/{userId} {
      function holdsToken(phone) {
        let held = getAfter(/databases/$(database)/documents/pushTokens/$(phone.token)).data;
        return held.userId == userId && phone == { 'token': phone.token, 'platform': held.platform };
      }

      function addsOnlyOwnPhone(phones) {
        let listed = resource == null ? [] : resource.data.phones;
        let last = phones[phones.size() - 1];
        return phones == listed || (phones == listed.concat([last]) && holdsToken(last));
      }

      allow create, update: if isExistingUser(userId) && hasExactly(['phones'])
        && request.resource.data.phones.size() <= 50
        && addsOnlyOwnPhone(request.resource.data.phones);
    }
  }
}
