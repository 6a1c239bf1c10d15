rules_version = '2';

// Clients write only their own cart, addresses, saved items, preferences and inbox read marks.
// A collection that is not listed here is private to the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getProfile() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    // A token outlives a demotion or a block by up to an hour, so the profile is checked too.
    function isOperator() {
      return request.auth != null
        && 'admin' in request.auth.token.get('roles', [])
        && 'admin' in getProfile().roles
        && !getProfile().blocked;
    }

    function isActiveUser(uid) {
      return isUser(uid) && !getProfile().blocked;
    }

    function ownsStore(storeId) {
      return request.auth != null
        && storeId != null
        && getProfile().storeId == storeId
        && !getProfile().blocked;
    }

    // The shop pays per document, so one query cannot download a whole public collection.
    function isPageQuery() {
      return request.query.limit != null && request.query.limit <= 100;
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // Accounts

    match /profiles/{profileId} {
      function hasValidPreferences(profile) {
        let topics = ['orders', 'messages', 'slash', 'money', 'marketing'];
        return profile.language in ['en', 'sw']
          && profile.interests is list
          && profile.interests.size() <= 50
          && profile.interests.join(',').matches('([A-Za-z0-9_-]+,?)*')
          && profile.interests.join(',').size() <= 2000
          && profile.notifications.keys().toSet() == topics.toSet()
          && profile.notifications.values().hasOnly([true, false]);
      }

      allow read: if isUser(profileId) || isOperator();
      allow update: if isUser(profileId)
        && !resource.data.blocked
        && changesOnly(['language', 'interests', 'notifications'])
        && hasValidPreferences(request.resource.data);

      match /inbox/{itemId} {
        allow read: if isUser(profileId);
        allow update: if isActiveUser(profileId)
          && changesOnly(['read'])
          && request.resource.data.read is bool;
      }

      match /savedItems/{productId} {
        allow read: if isUser(profileId);
        allow delete: if isActiveUser(profileId);
        allow create, update: if isActiveUser(profileId)
          && hasExactly(['id', 'categoryId', 'createdAt'])
          && isId(productId)
          && isId(request.resource.data.categoryId)
          && request.resource.data.id == productId
          && request.resource.data.createdAt is int;
      }
    }

    match /addresses/{addressId} {
      function isValidAddress(address) {
        return hasExactly(['id', 'profileId', 'label', 'region', 'district', 'street', 'phone', 'isDefault'])
          && address.id == addressId
          && isActiveUser(address.profileId)
          && isText(address.label, 0, 40)
          && isText(address.region, 1, 40)
          && isText(address.district, 1, 60)
          && isText(address.street, 1, 200)
          && address.phone.matches('[+]255[67][0-9]{8}')
          && address.isDefault is bool;
      }

      allow read: if isUser(resource.data.profileId);
      allow create: if isValidAddress(request.resource.data);
      allow update: if isUser(resource.data.profileId) && isValidAddress(request.resource.data);
      allow delete: if isActiveUser(resource.data.profileId);
    }

    // A line holds no price: the server prices every order.
    match /carts/{profileId}/lines/{lineId} {
      function isValidLine(line) {
        return hasExactly(['id', 'productId', 'variantId', 'slashId', 'qty', 'createdAt'])
          && line.id == lineId
          && isId(line.productId)
          && (line.variantId == null || isId(line.variantId))
          && (line.slashId == null || isId(line.slashId))
          && line.qty is int && line.qty >= 1 && line.qty <= 100000
          && line.createdAt is int;
      }

      allow read: if isUser(profileId);
      allow delete: if isActiveUser(profileId);
      allow create, update: if isActiveUser(profileId) && isValidLine(request.resource.data);
    }

    // Catalogue and deals

    match /settings/shop {
      allow get: if true;
    }

    match /categories/{categoryId} {
      allow read: if true;
    }

    match /stores/{storeId} {
      allow get: if true;
      allow list: if (isPageQuery() && resource.data.status == 'active') || isOperator();
    }

    match /storeContacts/{storeId} {
      allow read: if isUser(resource.data.ownerId) || isOperator();
    }

    match /listingImports/{storeId} {
      allow read: if isOperator() || ownsStore(storeId);
    }

    match /products/{productId} {
      function isVisible(product) {
        return product.active == true || ownsStore(product.storeId);
      }

      allow get: if resource == null || isVisible(resource.data) || isOperator();
      allow list: if (isPageQuery() && isVisible(resource.data)) || isOperator();
    }

    match /reviews/{reviewId} {
      allow get: if true;
      allow list: if isPageQuery();
    }

    match /flashSales/{saleId} {
      allow get: if true;
      allow list: if isPageQuery();
    }

    match /vouchers/{voucherId} {
      allow get: if resource.data.listed == true || isOperator();
      allow list: if (isPageQuery() && resource.data.listed == true) || isOperator();
    }

    match /slashRules/{productId} {
      allow get: if true;
      allow list: if isPageQuery();
    }

    // Anyone with the link can open a campaign, but nobody else can enumerate them.
    match /slashCampaigns/{campaignId} {
      allow get: if true;
      allow list: if isUser(resource.data.profileId) || isOperator();

      match /cuts/{cutId} {
        allow read: if true;
      }
    }

    // Orders

    match /orders/{orderId} {
      allow read: if isUser(resource.data.profileId) || isOperator();
    }

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.profileId) || isOperator();
    }

    match /refunds/{refundId} {
      allow read: if isUser(resource.data.profileId) || isOperator();
    }

    match /parcels/{parcelId} {
      allow read: if isUser(resource.data.profileId) || isActiveUser(resource.data.sellerId) || isOperator();
    }

    match /returns/{returnId} {
      allow read: if isUser(resource.data.profileId) || isActiveUser(resource.data.sellerId) || isOperator();
    }

    match /returnContacts/{returnId} {
      allow read: if isUser(resource.data.profileId) || isOperator();
    }

    // Chat

    match /threads/{threadId} {
      function isParticipant(thread) {
        return request.auth != null
          && request.auth.uid in thread.participantIds
          && !getProfile().blocked;
      }

      allow read: if isParticipant(resource.data);

      match /messages/{messageId} {
        allow read: if isParticipant(get(/databases/$(database)/documents/threads/$(threadId)).data);
      }
    }

    // Money

    match /commissions/{orderId} {
      allow read: if isUser(resource.data.earnerId) || isOperator();
    }

    match /earnerBalances/{earnerId} {
      allow read: if isUser(earnerId) || isOperator();
    }

    match /storeBalances/{storeId} {
      allow read: if isOperator() || ownsStore(storeId);
    }

    match /payouts/{payoutId} {
      allow read: if isUser(resource.data.profileId) || isOperator();
    }

    match /ledger/{entryId} {
      allow read: if isOperator() || ownsStore(resource.data.storeId);
    }

    match /audits/{auditId} {
      allow read: if isOperator();
    }

    // Operator console

    match /reports/{reportId} {
      allow read: if isOperator();
    }

    match /operatorActions/{actionId} {
      allow read: if isOperator();
    }
  }
}
