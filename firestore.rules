rules_version = '2';

// Whatever is not allowed here is denied. Editorial documents are written only by Cloud Functions,
// which check the owner; locked content is read only through them too.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields)
        && request.resource.data.keys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() > 0 && value.size() <= longest;
    }

    function keeps(field) {
      return request.resource.data[field] == resource.data[field];
    }

    match /competitions/{id} { allow read; }
    match /teams/{id} { allow read; }
    match /players/{id} { allow read; }
    match /matches/{id} { allow read; }
    match /matches/{id}/events/{eventId} { allow read; }
    match /standings/{id} { allow read; }
    match /schedules/{id} { allow read; }
    match /calendarWeeks/{id} { allow read; }
    match /columns/{id} { allow read; }
    match /feed/{id} { allow read; }
    match /media/{id} { allow read; }

    match /roles/{userId} { allow get: if isUser(userId); }
    match /entitlements/{userId} { allow get: if isUser(userId); }
    match /purchases/{id} { allow read: if isUser(resource.data.userId); }

    match /users/{userId} {
      function isProfile() {
        return hasExactly(['email', 'displayName', 'createdAt'])
          && request.resource.data.email == request.auth.token.email
          && isText(request.resource.data.displayName, 60)
          && request.resource.data.createdAt is int;
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId) && isProfile();
      allow update: if isUser(userId) && isProfile() && keeps('createdAt');
    }
  }
}
