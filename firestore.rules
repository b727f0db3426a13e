rules_version = '2';

// Whatever is not allowed here is denied. The app writes only documents that
// its user owns, and only the fields listed; all else is the server's.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }
    function isStored(collection, id) {
      return exists(/databases/$(database)/documents/$(collection)/$(id));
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
    function fits(value, most) {
      return value is string && value.size() <= most;
    }
    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,200}');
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
      // A host names another draft only once their last has gone.
      function keepsOneDraft(lastId, nextId) {
        return nextId == lastId || (isId(nextId)
          && (lastId == null || !existsAfter(/databases/$(database)/documents/listings/$(lastId))));
      }
      allow get: if isUser(id) || (request.auth != null && request.auth.uid == id && resource == null);
      allow read: if isSupport();
      allow update: if isUser(id)
        && changesOnly(['locale', 'noticeSettings', 'blockedIds', 'draftId'])
        && keepsOneDraft(resource.data.draftId, incoming().draftId)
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
    // every value before it publishes one, so only its size is bounded here.
    match /listings/{id} {
      function isBounded(d) {
        return fits(d.get('make', ''), 60) && fits(d.get('model', ''), 60)
          && fits(d.get('address', ''), 200) && fits(d.get('description', ''), 1000)
          && fits(d.get('type', ''), 60) && fits(d.get('plate', ''), 60)
          && fits(d.get('fuel', ''), 60) && fits(d.get('transmission', ''), 60)
          && fits(d.get('currency', ''), 60) && fits(d.get('accessMethod', ''), 60)
          && (d.get('lockboxCode', null) == null || fits(d.lockboxCode, 60))
          && d.get('year', 0) is int && d.get('seats', 0) is int
          && d.get('priceHour', 0) is int && d.get('priceDay', 0) is int
          && d.get('minHours', 0) is int && d.get('turnaroundMinutes', 0) is int
          && d.get('deliveryFee', 0) is int && d.get('deliveryRadiusKm', 0) is number
          && d.get('lat', 0) is number && d.get('lng', 0) is number
          && d.get('instantBook', true) is bool && d.get('deliveryEnabled', true) is bool
          && areIds(d.get('photoUrls', []), 0, 20)
          && areHouseRules(d.get('houseRules', []))
          && areWeeklyUses(d.get('weeklyUse', []));
      }
      function areHouseRules(lines) {
        return lines.size() <= 12 && lines.join('').size() <= 12 * 200;
      }
      function isUse(use) {
        return use.size() == 3 && use.to - use.from is int
          && use.weekdays.size() <= 7 && use.weekdays.join('').size() <= 7;
      }
      // Rules have no loops, and a request may evaluate only 1,000 expressions.
      function areWeeklyUses(uses) {
        let n = uses.size();
        return uses is list && n <= 8
          && (n < 1 || isUse(uses[0])) && (n < 2 || isUse(uses[1]))
          && (n < 3 || isUse(uses[2])) && (n < 4 || isUse(uses[3]))
          && (n < 5 || isUse(uses[4])) && (n < 6 || isUse(uses[5]))
          && (n < 7 || isUse(uses[6])) && (n < 8 || isUse(uses[7]));
      }
      // Under the id of another host's car, it would keep that host from editing.
      function isOwnId() {
        return !isStored('vehicles', id) || stored('vehicles', id).hostId == request.auth.uid;
      }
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
          ])
          && isBounded(incoming());
      }
      allow get: if isAbsent();
      allow read: if isUser(resource.data.hostId);
      allow create: if isOwnDraft() && id == me().draftId && isOwnId();
      allow update: if isOwnDraft() && resource.data.hostId == incoming().hostId;
      allow delete: if isAbsent() || isUser(resource.data.hostId);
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
        && isId(id) && isId(incoming().bookingId)
        && suits(stored('bookings', incoming().bookingId))
        && areIds(incoming().photoUrls, 4, 12)
        && isWhole(incoming().odometerKm, 0, 2000000)
        && isWhole(incoming().fuelPct, 0, 100)
        && incoming().createdAt == request.time;
    }

    // Claims

    match /claims/{id} {
      // Reviews give a trip's id away, and whether it has a claim is private.
      function mayKnowOf(tripId) {
        return !isStored('bookings', tripId) || isParty(stored('bookings', tripId)) || isSupport();
      }
      allow get: if isAbsent() && mayKnowOf(id.split('_')[0]);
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
        // Nobody writes to a deleted user, for whom `other` is an error.
        return isParty(trip) && other != null
          // While a car is being handed over, both sides must be able to talk.
          && (trip.status in ['confirmed', 'active']
            || !(me().suspended || request.auth.uid in other.blockedIds || other.id in me().blockedIds));
      }
      allow get: if isAbsent();
      allow read: if isParty(stored('bookings', resource.data.bookingId)) || isSupport();
      allow create: if isUser(incoming().senderId)
        && hasExactly(incoming(), ['id', 'bookingId', 'senderId', 'text', 'sentAt'])
        && incoming().id == id
        && isId(id) && isId(incoming().bookingId)
        && mayWriteIn(stored('bookings', incoming().bookingId))
        && fits(incoming().text, 2000) && incoming().text.trim() != ''
        && incoming().sentAt == request.time
        && getAfter(/databases/$(database)/documents/messageCounts/$(request.auth.uid)).data.messageId == id;
    }
    // One step for each message: up to 60, or back to 1 after five minutes.
    match /messageCounts/{id} {
      function stepsFrom(count, since) {
        return incoming().get('since', null) == since
          ? incoming().count == count + 1
          : incoming().count == 1 && incoming().since == request.time
            && (since == null || request.time >= since + duration.value(5, 'm'));
      }
      function isOwnCount() {
        return isUser(id)
          && incoming().keys().hasOnly(['id', 'count', 'since', 'messageId'])
          && incoming().id == id
          && isId(incoming().messageId)
          && isWhole(incoming().count, 1, 60);
      }
      allow get: if isUser(id);
      allow create: if isOwnCount() && stepsFrom(0, null);
      allow update: if isOwnCount() && stepsFrom(resource.data.count, resource.data.get('since', null));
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
        || isUser(resource.data.authorId)
        || (isSupport() && resource.data.subjectId != request.auth.uid);
      allow create: if isUser(incoming().authorId) && !me().suspended
        && hasExactly(incoming(), [
          'id', 'bookingId', 'authorId', 'side', 'targetId', 'subjectId',
          'stars', 'comment', 'visibility', 'createdAt'
        ])
        && incoming().id == id
        && id == incoming().bookingId + '_' + incoming().side
        && suits(stored('bookings', incoming().bookingId))
        // A deleted user's name is forgotten, so it could not be masked.
        && isStored('users', incoming().subjectId)
        && isWhole(incoming().stars, 1, 5)
        && fits(incoming().comment, 1000)
        && incoming().visibility == 'sealed'
        && incoming().createdAt == request.time;
    }
    match /notices/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['read']) && incoming().read == true;
    }

    // Support

    // Agents rent and host too, and must not learn who complained of them.
    function isImpartialSupport() {
      return isSupport() && resource.data.hiddenFrom != request.auth.uid;
    }
    match /cases/{id} {
      allow get: if isAbsent();
      allow read: if isUser(resource.data.userId) || isImpartialSupport();
    }
    match /deskLog/{id} {
      allow read: if isImpartialSupport();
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
