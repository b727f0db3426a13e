rules_version = '2';

// Whatever is not allowed here is denied. The app writes only documents that
// its user owns, and only the fields listed; all else is the server's.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }
    // Fails for a deleted account, whose token may live another hour.
    function me() {
      return stored('users', request.auth.uid);
    }
    function isMember() {
      return request.auth != null && me().id == request.auth.uid;
    }
    function isUser(id) {
      return request.auth != null && request.auth.uid == id && isMember();
    }
    function isAmong(ids) {
      return request.auth != null && request.auth.uid in ids && isMember();
    }
    function isSupport() {
      return request.auth != null && me().isSupport && !me().suspended;
    }
    function isParty(trip) {
      return isUser(trip.renterId) || isUser(trip.hostId);
    }
    function isAbsent() {
      return resource == null && isMember();
    }
    function incoming() {
      return request.resource.data;
    }
    function hasExactly(map, fields) {
      return map.keys().hasAll(fields) && map.keys().hasOnly(fields);
    }
    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }
    function isText(value, least, most) {
      return value is string && value.trim().size() >= least && value.size() <= most;
    }
    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }
    // Joining turns any value into text, so splitting again shows the mistyped.
    function areIds(value, least, most) {
      return value is list && value.size() >= least && value.size() <= most
        && (value.size() == 0
          || (value.join(' ').matches('[A-Za-z0-9_-]{1,200}( [A-Za-z0-9_-]{1,200})*')
            && value.join(' ').split(' ') == value));
    }

    // People

    match /users/{id} {
      function areNoticeSettings(settings) {
        return hasExactly(settings, ['pushTrips', 'pushMessages', 'mailUrgent'])
          && settings.values().hasOnly([true, false]);
      }
      allow get: if isUser(id) || (request.auth != null && request.auth.uid == id && resource == null);
      allow read: if isSupport();
      allow update: if isUser(id)
        && changesOnly(['locale', 'noticeSettings', 'blockedIds'])
        && incoming().locale.matches('(en|fr)(-[A-Z]{2})?')
        && areNoticeSettings(incoming().noticeSettings)
        && areIds(incoming().blockedIds, 0, 200);
    }
    match /profiles/{id} {
      allow get: if isMember();
    }
    match /favourites/{id} {
      allow get: if isUser(id);
      allow create, update: if isUser(id)
        && hasExactly(incoming(), ['id', 'vehicleIds'])
        && incoming().id == id
        && areIds(incoming().vehicleIds, 0, 200);
    }

    // Cars

    // Public, so that a search pays for no look-up of its user.
    match /vehicles/{id} {
      allow read: if true;
    }
    match /carCounts/{id} {
      allow read: if true;
    }
    match /vehicleSecrets/{id} {
      allow read: if isUser(resource.data.hostId);
    }
    match /blocks/{id} {
      allow read: if isUser(resource.data.hostId);
    }
    // A draft may be unfinished. No other user reads it, and the server checks
    // every value before it publishes one.
    match /listings/{id} {
      function isOwnDraft() {
        return isUser(incoming().hostId) && !me().suspended
          && incoming().id == id
          && incoming().keys().hasOnly([
            'id', 'hostId', 'make', 'model', 'year', 'type', 'plate', 'seats',
            'fuel', 'transmission', 'description', 'houseRules', 'photoUrls',
            'address', 'lat', 'lng', 'currency', 'priceHour', 'priceDay',
            'minHours', 'instantBook', 'deliveryEnabled', 'deliveryRadiusKm',
            'deliveryFee', 'accessMethod', 'lockboxCode', 'weeklyUse',
            'turnaroundMinutes'
          ]);
      }
      allow get: if isAbsent();
      allow read, delete: if isUser(resource.data.hostId);
      allow create: if isOwnDraft();
      allow update: if isOwnDraft() && resource.data.hostId == incoming().hostId;
    }

    // Trips

    match /bookings/{id} {
      allow get: if isAbsent();
      allow read: if isParty(resource.data) || isSupport();
    }
    match /pickups/{id} {
      allow get: if isUser(resource.data.hostId) || isSupport()
        || (isUser(resource.data.renterId)
          && me().licence.status == 'verified'
          && stored('bookings', id).status in ['confirmed', 'active', 'completed', 'disputed']);
    }
    match /tripEvents/{id} {
      allow read: if isAmong(resource.data.partyIds) || isSupport();
    }
    match /inspections/{id} {
      function suits(trip) {
        return trip.renterId == request.auth.uid
          && trip.status == {'checkin': 'confirmed', 'checkout': 'active'}[incoming().kind];
      }
      allow get: if isAbsent() || isParty(stored('bookings', resource.data.bookingId)) || isSupport();
      allow create: if isUser(incoming().renterId)
        && hasExactly(incoming(), [
          'id', 'bookingId', 'renterId', 'kind', 'photoUrls', 'odometerKm',
          'fuelPct', 'createdAt'
        ])
        && incoming().id == id
        && suits(stored('bookings', incoming().bookingId))
        && areIds(incoming().photoUrls, 4, 12)
        && isWhole(incoming().odometerKm, 0, 2000000)
        && isWhole(incoming().fuelPct, 0, 100)
        && incoming().createdAt == request.time;
    }

    // Claims

    match /claims/{id} {
      allow get: if isAbsent();
      allow read: if isAmong(resource.data.partyIds) || isSupport();
    }
    // A renter gets the marks of their own trip from a function.
    match /damageMarks/{id} {
      allow read: if isUser(resource.data.hostId) || isSupport();
    }

    // Money

    match /ledger/{id} {
      allow read: if isParty(resource.data) || isSupport();
    }
    match /balances/{id} {
      allow get: if isUser(id) || isSupport();
    }
    match /earnings/{id} {
      allow read: if isUser(resource.data.hostId) || isSupport();
    }
    match /earningMonths/{id} {
      allow read: if isUser(resource.data.hostId) || isSupport();
    }
    match /payouts/{id} {
      allow get: if isAbsent();
      allow read: if isUser(resource.data.hostId) || isSupport();
    }

    // Messages, reviews and notices

    match /messages/{id} {
      function mayWriteIn(trip) {
        let other = stored('users', trip.renterId == request.auth.uid ? trip.hostId : trip.renterId);
        return isParty(trip)
          && me().mutedUntil <= request.time.toMillis()
          // While a car is being handed over, both sides must be able to talk.
          && (trip.status in ['confirmed', 'active']
            || !(me().suspended || request.auth.uid in other.blockedIds || other.id in me().blockedIds));
      }
      allow get: if isAbsent();
      allow read: if isParty(stored('bookings', resource.data.bookingId)) || isSupport();
      allow create: if isUser(incoming().senderId)
        && hasExactly(incoming(), ['id', 'bookingId', 'senderId', 'text', 'sentAt'])
        && incoming().id == id
        && areIds([id], 1, 1)
        && mayWriteIn(stored('bookings', incoming().bookingId))
        && isText(incoming().text, 1, 2000)
        && incoming().sentAt == request.time;
    }
    match /threads/{id} {
      allow get: if isAbsent();
      // Only parties are ever in `unreadBy`, but a query by it must be told so.
      allow read: if isAmong(resource.data.partyIds) || isAmong(resource.data.unreadBy);
    }
    match /reviews/{id} {
      function suits(trip) {
        return trip.status in ['completed', 'disputed']
          && request.time.toMillis() <= trip.completedAt + 10 * 24 * 60 * 60 * 1000
          && [incoming().authorId, incoming().targetId, incoming().subjectId] == {
            'renter': [trip.renterId, trip.vehicleId, trip.hostId],
            'host': [trip.hostId, trip.renterId, trip.renterId]
          }[incoming().side];
      }
      allow get: if isAbsent();
      allow read: if (resource.data.visibility == 'public' && isMember())
        || isUser(resource.data.authorId) || isSupport();
      allow create: if isUser(incoming().authorId) && !me().suspended
        && hasExactly(incoming(), [
          'id', 'bookingId', 'authorId', 'side', 'targetId', 'subjectId',
          'stars', 'comment', 'visibility', 'createdAt'
        ])
        && incoming().id == id
        && id == incoming().bookingId + '_' + incoming().side
        && suits(stored('bookings', incoming().bookingId))
        && isWhole(incoming().stars, 1, 5)
        && isText(incoming().comment, 0, 1000)
        && incoming().visibility == 'sealed'
        && incoming().createdAt == request.time;
    }
    match /notices/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['read']) && incoming().read == true;
    }

    // Support

    match /cases/{id} {
      allow get: if isAbsent();
      allow read: if isUser(resource.data.userId) || isSupport();
    }
    match /deskLog/{id} {
      allow read: if isSupport();
    }
    match /offsetMonths/{id} {
      allow read: if isSupport();
    }
    // Only the work that keeps failing.
    match /jobs/{id} {
      allow read: if isSupport() && resource.data.attempts >= 3;
    }

    // Photos. The `photo` function serves the public ones to anyone.

    match /photoFiles/{id} {
      allow get: if isAbsent() || isAmong(resource.data.viewerIds) || isSupport();
    }
  }
}
