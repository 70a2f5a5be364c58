rules_version = '2';

// Whatever no rule allows is denied: images, imageChunks and accountDeletions are server-only.
// Limits mirror src/lib/limits.ts. The cap of 1,000 expressions leaves long arrays a size check
// only; the app's schemas check their entries.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    function getRestaurantPath(restaurantId) {
      return /databases/$(database)/documents/restaurants/$(restaurantId);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    // A restaurant's id is its owner's uid.
    function isOwner(restaurantId) {
      return isSignedIn() && request.auth.uid == restaurantId;
    }

    // A deleted user's ID token stays valid for up to an hour.
    function canWrite(restaurantId) {
      return isOwner(restaurantId)
        && request.auth.token.firebase.sign_in_provider != 'anonymous'
        && exists(/databases/$(database)/documents/owners/$(restaurantId))
        && !exists(/databases/$(database)/documents/accountDeletions/$(restaurantId));
    }

    function isPublished(restaurantId) {
      return get(getRestaurantPath(restaurantId)).data.status == 'published';
    }

    function ownsStoredRecord() {
      return isOwner(resource.data.restaurantId);
    }

    function canBrowseRestaurant() {
      return isSignedIn() && isPublished(resource.data.restaurantId);
    }

    // A transaction reads a document before it creates it, and a retry can repeat a deletion.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    function canSaveRecord(id) {
      let record = request.resource.data;
      return record.id == id
        && (resource == null || resource.data.restaurantId == record.restaurantId)
        && canWrite(record.restaurantId);
    }

    // Values

    // `optionalKeys` are the fields that format 1 lacks.
    function hasKeys(record, requiredKeys, optionalKeys) {
      return record.keys().hasAll(requiredKeys)
        && record.keys().hasOnly(requiredKeys.concat(optionalKeys));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isTextList(value, maxSize, maxEntryLength) {
      return isList(value, maxSize) && value.join('').size() <= maxSize * maxEntryLength;
    }

    function isOptionalUrl(value) {
      return value == null || isText(value, 1, 2048);
    }

    function isLocalTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isLocalDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isWeeklySchedule(schedule) {
      return isList(schedule.weekdays, 7)
        && schedule.weekdays.size() > 0
        && schedule.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && isLocalTime(schedule.startTime)
        && isLocalTime(schedule.endTime)
        && schedule.startTime != schedule.endTime;
    }

    function isRecurrence(value) {
      return value == null
        || (hasKeys(value, ['frequency', 'startTime', 'endTime', 'untilDate'], [])
          && value.frequency == 'weekly'
          && isLocalTime(value.startTime)
          && isLocalTime(value.endTime)
          && (value.untilDate == null || isLocalDate(value.untilDate)));
    }

    function isSortOrder(value) {
      return value is int && value >= 0;
    }

    function listChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isValidPromotion(promotion) {
      return isText(promotion.title, 1, 60)
        && promotion.pushedAt == (resource == null ? null : resource.data.pushedAt)
        && (promotion.status == 'draft' || isPublished(promotion.restaurantId));
    }

    function isValidDatedPromotion(promotion) {
      return isValidPromotion(promotion)
        && isText(promotion.description, 0, 500)
        && isOptionalUrl(promotion.imageUrl)
        && promotion.startsAt is timestamp
        && promotion.endsAt is timestamp
        && promotion.endsAt > promotion.startsAt
        && isRecurrence(promotion.get('recurrence', null));
    }

    // Collections

    match /owners/{uid} {
      allow get: if isOwner(uid);
      allow update: if canWrite(uid)
        && listChangedKeys().hasOnly(['restaurantId'])
        && request.resource.data.restaurantId == uid;
    }

    match /restaurants/{id} {
      function hasCoordinates(restaurant) {
        return restaurant.lat is number && math.abs(restaurant.lat) <= 90
          && restaurant.lng is number && math.abs(restaurant.lng) <= 180;
      }

      function hasValidStatus(restaurant) {
        return restaurant.status == 'published'
          ? hasCoordinates(restaurant)
            && (restaurant.logoUrl != null || restaurant.coverUrl != null)
          : restaurant.status == 'draft'
            && (resource == null || resource.data.status == 'draft')
            && (hasCoordinates(restaurant) || (restaurant.lat == null && restaurant.lng == null));
      }

      function hasValidRevision(restaurant) {
        let storedRevision = resource == null ? 0 : resource.data.happyHourRevision;
        return isInteger(restaurant.happyHourRevision, storedRevision, storedRevision + 1);
      }

      function isWebsiteUrl(value) {
        return value == null || (isText(value, 1, 200) && value.matches('https?://[^ ]+'));
      }

      function isValidRestaurant(restaurant) {
        return hasKeys(restaurant, [
            'id', 'ownerId', 'name', 'cuisineTags', 'phone', 'address', 'lat', 'lng', 'placeId',
            'logoUrl', 'coverUrl', 'openingHours', 'status', 'timeZone', 'currency',
            'happyHourRevision', 'updatedAt'
          ], ['revision', 'specialHours', 'isPagePublic', 'description', 'websiteUrl'])
          && restaurant.get('isPagePublic', false) is bool
          && isText(restaurant.get('description', ''), 0, 300)
          && isWebsiteUrl(restaurant.get('websiteUrl', null))
          && restaurant.get('revision', 0) is int
          && restaurant.id == id
          && restaurant.ownerId == id
          && isText(restaurant.name, 2, 80)
          && isTextList(restaurant.cuisineTags, 10, 30)
          && isText(restaurant.phone, 0, 30)
          && isText(restaurant.address, 1, 200)
          && (restaurant.placeId == null || isText(restaurant.placeId, 1, 2048))
          && isOptionalUrl(restaurant.logoUrl)
          && isOptionalUrl(restaurant.coverUrl)
          && isList(restaurant.openingHours, 21)
          && isList(restaurant.get('specialHours', []), 50)
          && isText(restaurant.timeZone, 1, 64)
          && restaurant.currency.matches('[A-Z]{3}')
          && restaurant.updatedAt is timestamp
          && hasValidStatus(restaurant)
          && hasValidRevision(restaurant);
      }

      allow get: if isOwner(id);
      allow read: if isSignedIn() && resource.data.status == 'published';
      allow create, update: if canWrite(id) && isValidRestaurant(request.resource.data);
    }

    match /menuCategories/{id} {
      function isServingHours(value) {
        return value == null
          || (hasKeys(value, ['weekdays', 'startTime', 'endTime'], []) && isWeeklySchedule(value));
      }

      function isValidCategory(category) {
        return hasKeys(category, ['id', 'restaurantId', 'name', 'sortOrder'], ['servingHours'])
          && isServingHours(category.get('servingHours', null))
          && isText(category.name, 1, 40)
          && isSortOrder(category.sortOrder);
      }

      allow get, delete: if isMissingDocument();
      allow read: if ownsStoredRecord() || canBrowseRestaurant();
      allow create, update: if canSaveRecord(id) && isValidCategory(request.resource.data);
      allow delete: if canWrite(resource.data.restaurantId);
    }

    match /menuItems/{id} {
      function isVariant(value) {
        return value == null
          || (hasKeys(value, ['groupId', 'groupName', 'label'], [])
            && isText(value.groupId, 1, 128)
            && isText(value.groupName, 1, 80)
            && isText(value.label, 1, 30));
      }

      function isAllergenList(value) {
        return value == null
          || (isList(value, 15)
            && value.hasOnly([
              'celery', 'crustaceans', 'eggs', 'fish', 'gluten', 'lupin', 'milk', 'molluscs',
              'mustard', 'peanuts', 'sesame', 'soy', 'sulphites', 'tree-nuts', 'wheat'
            ])
            && (!('wheat' in value) || 'gluten' in value));
      }

      function hasValidHiddenFlag(item) {
        return item.get('isHidden', false) == false
          || (item.isHidden == true && !item.available && item.availableAt == null);
      }

      function isValidItem(item) {
        return hasKeys(item, [
            'id', 'restaurantId', 'categoryId', 'name', 'description', 'priceCents', 'currency',
            'imageUrl', 'dietaryTags', 'available', 'availableAt', 'sortOrder', 'updatedAt'
          ], ['variant', 'allergens', 'isHidden'])
          && isVariant(item.get('variant', null))
          && isAllergenList(item.get('allergens', null))
          && hasValidHiddenFlag(item)
          && isText(item.categoryId, 1, 128)
          && isText(item.name, 1, 80)
          && isText(item.description, 0, 300)
          && isInteger(item.priceCents, 0, 9999999999)
          && item.currency == (resource == null
            ? get(getRestaurantPath(item.restaurantId)).data.currency
            : resource.data.currency)
          && isOptionalUrl(item.imageUrl)
          && isTextList(item.dietaryTags, 10, 30)
          && item.available is bool
          && (item.availableAt == null || (item.availableAt is timestamp && !item.available))
          && isSortOrder(item.sortOrder)
          && item.updatedAt is timestamp;
      }

      allow get, delete: if isMissingDocument();
      allow read: if ownsStoredRecord()
        || (resource.data.available == true && canBrowseRestaurant());
      allow create, update: if canSaveRecord(id) && isValidItem(request.resource.data);
      allow delete: if canWrite(resource.data.restaurantId);
    }

    match /offers/{id} {
      function hasValidDiscount(offer) {
        return offer.discountType == 'text'
          ? offer.discountValue == null && isText(offer.discountText, 1, 60)
          : offer.discountText == null
            && ((offer.discountType == 'percent' && isInteger(offer.discountValue, 1, 100))
              || (offer.discountType == 'amount' && isInteger(offer.discountValue, 1, 9999999999)));
      }

      function isDraftWithoutDiscount(offer) {
        return offer.status == 'draft'
          && offer.discountType in ['percent', 'amount', 'text']
          && offer.discountValue == null
          && offer.discountText == null;
      }

      // Apps written for format 1 take empty `itemIds` to mean the whole menu.
      function hasValidScope(offer) {
        return !('scope' in offer)
          || (offer.scope == 'menu' && offer.itemIds.size() == 0)
          || (offer.scope == 'items' && offer.itemIds.size() > 0)
          || (offer.scope in ['items', null] && offer.status == 'draft');
      }

      function isValidOffer(offer) {
        return hasKeys(offer, [
            'id', 'restaurantId', 'title', 'description', 'imageUrl', 'discountType',
            'discountValue', 'discountText', 'itemIds', 'startsAt', 'endsAt', 'terms', 'status',
            'pushedAt'
          ], ['scope', 'recurrence'])
          && isValidDatedPromotion(offer)
          && (isDraftWithoutDiscount(offer) || hasValidDiscount(offer))
          && isTextList(offer.itemIds, 200, 128)
          && hasValidScope(offer)
          && isText(offer.terms, 0, 300)
          && offer.status in ['draft', 'scheduled', 'active', 'expired', 'archived'];
      }

      allow get, delete: if isMissingDocument();
      allow read: if ownsStoredRecord()
        || (resource.data.status in ['scheduled', 'active', 'expired'] && canBrowseRestaurant());
      allow create, update: if canSaveRecord(id) && isValidOffer(request.resource.data);
      allow delete: if canWrite(resource.data.restaurantId);
    }

    match /events/{id} {
      function isValidEvent(event) {
        return hasKeys(event, [
            'id', 'restaurantId', 'title', 'category', 'description', 'imageUrl', 'startsAt',
            'endsAt', 'venue', 'capacity', 'status', 'pushedAt'
          ], ['recurrence'])
          && isValidDatedPromotion(event)
          && event.category in ['sale', 'opening', 'workshop', 'gathering', 'other']
          && isText(event.venue, 1, 200)
          && (event.capacity == null || isInteger(event.capacity, 1, 100000))
          && event.status in ['draft', 'upcoming', 'live', 'ended', 'cancelled'];
      }

      allow get, delete: if isMissingDocument();
      allow read: if ownsStoredRecord()
        || (resource.data.status in ['upcoming', 'live', 'ended', 'cancelled']
          && canBrowseRestaurant());
      allow create, update: if canSaveRecord(id)
        && (resource == null || resource.data.status != 'cancelled')
        && isValidEvent(request.resource.data);
      allow delete: if canWrite(resource.data.restaurantId);
    }

    match /happyHours/{id} {
      function hasValidSchedule(happyHour) {
        return isWeeklySchedule(happyHour)
          && isLocalDate(happyHour.validFrom)
          && (happyHour.validUntil == null
            ? happyHour.endsAt == null
            : isLocalDate(happyHour.validUntil)
              && happyHour.validUntil >= happyHour.validFrom
              && happyHour.endsAt is timestamp);
      }

      function isValidHappyHour(happyHour) {
        return hasKeys(happyHour, [
            'id', 'restaurantId', 'title', 'weekdays', 'startTime', 'endTime', 'validFrom',
            'validUntil', 'items', 'status', 'endsAt', 'pushedAt'
          ], [])
          && isValidPromotion(happyHour)
          && hasValidSchedule(happyHour)
          && isList(happyHour.items, 200)
          && (happyHour.status != 'active' || happyHour.items.size() > 0)
          && happyHour.status in ['draft', 'active', 'paused', 'ended'];
      }

      function canCreateOverlap(happyHour) {
        return happyHour.status == 'active'
          && (resource == null
            || listChangedKeys().hasAny(['status', 'weekdays', 'startTime', 'endTime']));
      }

      // Makes two concurrent saves conflict, so that the second one sees the first.
      function incrementsRevision(restaurantId) {
        let path = getRestaurantPath(restaurantId);
        return getAfter(path).data.happyHourRevision == get(path).data.happyHourRevision + 1;
      }

      allow get, delete: if isMissingDocument();
      allow read: if ownsStoredRecord()
        || (resource.data.status in ['active', 'ended'] && canBrowseRestaurant());
      allow create, update: if canSaveRecord(id)
        && isValidHappyHour(request.resource.data)
        && (!canCreateOverlap(request.resource.data) || incrementsRevision(request.auth.uid));
      allow delete: if canWrite(resource.data.restaurantId);
    }

    // Nobody can list followers: a rule cannot hide the pushToken field.
    match /followers/{id} {
      function isOwnFollower(follower) {
        return isSignedIn() && id == follower.restaurantId + '_' + request.auth.uid;
      }

      function isValidFollower(follower) {
        return hasKeys(follower, ['id', 'restaurantId', 'pushToken', 'createdAt'], [])
          && follower.id == id
          && isText(follower.pushToken, 1, 1024)
          && follower.createdAt is timestamp;
      }

      allow get, delete: if resource == null
        ? isOwnFollower({ 'restaurantId': id.split('_')[0] })
        : isOwnFollower(resource.data);
      allow create, update: if isOwnFollower(request.resource.data)
        && (resource == null || isOwnFollower(resource.data))
        && isValidFollower(request.resource.data)
        && isPublished(request.resource.data.restaurantId);
    }

    match /restaurantStats/{id} {
      allow get: if isOwner(id);
    }

    match /scheduledPushes/{id} {
      allow read: if ownsStoredRecord();
    }

    match /pushLogs/{id} {
      allow get: if isMissingDocument();
      allow read: if ownsStoredRecord();
    }
  }
}
