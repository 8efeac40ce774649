rules_version = '2';

// A client writes only what the signed-in user owns. Whatever is not allowed here is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // The role comes from the profile, not from the token, so that a demotion or removal holds at once.
    function profile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isCurrentSession(user) {
      return request.auth.token.auth_time >= user.get('sessions_from', 0);
    }

    function isMember(orgId) {
      return request.auth != null
        && profile().org_id == orgId
        && isCurrentSession(profile())
        && !profile().get('must_change_password', false);
    }

    function isOperator(orgId) {
      return isMember(orgId) && profile().role in ['operator', 'admin'];
    }

    function isAdmin(orgId) {
      return isMember(orgId) && profile().role == 'admin';
    }

    function hasExactly(data, keys) {
      return data is map && data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isTextOrNull(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isNumberOrNull(value) {
      return value == null || value is number;
    }

    // Shape and size only. The values are checked by the server, with the code that the form uses.
    function isPlan(plan) {
      return hasExactly(plan, [
          'name', 'temp_min', 'temp_max', 'origin_lat', 'origin_lng', 'origin_label', 'no_destination', 'dest_lat',
          'dest_lng', 'dest_label', 'geofence_m', 'origin_country', 'dest_country', 'reference', 'allowance_min',
          'alert_delay_min', 'offline_limit_min'
        ])
        && isText(plan.name, 80) && isText(plan.origin_label, 120)
        && isTextOrNull(plan.dest_label, 120) && isTextOrNull(plan.reference, 60)
        && isTextOrNull(plan.origin_country, 2) && isTextOrNull(plan.dest_country, 2)
        && plan.temp_min is number && plan.temp_max is number && plan.no_destination is bool
        && plan.origin_lat is number && plan.origin_lng is number
        && isNumberOrNull(plan.dest_lat) && isNumberOrNull(plan.dest_lng) && isNumberOrNull(plan.allowance_min)
        && plan.geofence_m is number && plan.alert_delay_min is number && plan.offline_limit_min is number;
    }

    function isOnTrip(action, otherKeys) {
      return hasExactly(action, otherKeys.concat(['kind', 'serial', 'trip_id']))
        && isText(action.serial, 20) && isText(action.trip_id, 64);
    }

    function isAction(action) {
      return (action.kind == 'create_shipment'
          && hasExactly(action, ['kind', 'serial', 'shipment', 'started_at'])
          && isText(action.serial, 20) && isPlan(action.shipment) && isNumberOrNull(action.started_at))
        || (action.kind == 'edit_shipment' && isOnTrip(action, ['shipment']) && isPlan(action.shipment))
        || (action.kind in ['delete_shipment', 'close_trip', 'reopen_trip', 'relaunch', 'suspend_alerts', 'resume_alerts']
          && isOnTrip(action, []))
        || (action.kind == 'acknowledge' && hasExactly(action, ['kind', 'alert_ids', 'note'])
          && action.alert_ids is list && action.alert_ids.size() <= 400 && isTextOrNull(action.note, 500))
        || (action.kind == 'decide'
          && isOnTrip(action, ['outcome', 'reason', 'verdict', 'reading_count', 'minutes_out_of_range'])
          && action.reading_count is number && action.minutes_out_of_range is number
          && isText(action.outcome, 20) && isText(action.verdict, 20) && isTextOrNull(action.reason, 500));
    }

    match /organisations/{orgId} {
      allow get: if isMember(orgId);
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid && (resource == null || isCurrentSession(resource.data));
      }

      function changesOnlySettings(next) {
        return next.diff(resource.data).affectedKeys()
            .hasOnly(['display_name', 'temp_unit', 'push_enabled', 'push_token', 'muted_alert_types'])
          && isText(next.display_name, 80)
          && next.temp_unit in ['C', 'F']
          && next.push_enabled is bool
          && isTextOrNull(next.push_token, 1024)
          && next.muted_alert_types is list && next.muted_alert_types.size() <= 9
          && next.muted_alert_types.hasOnly([
            'temp_high', 'temp_low', 'security_open', 'allowance_used', 'offline', 'sensor_fault', 'battery_low',
            'arrived', 'left_origin'
          ]);
      }

      allow get: if isOwner();
      allow read: if isAdmin(resource.data.org_id);
      allow update: if isOwner() && changesOnlySettings(request.resource.data)
        && (isMember(resource.data.org_id) || request.resource.data.push_token == null);
    }

    match /trackers/{serial} {
      allow read: if isMember(resource.data.org_id);
    }

    match /shipments/{id} {
      allow read: if isMember(resource.data.org_id);
    }

    match /trips/{id} {
      allow read: if isMember(resource.data.org_id);
    }

    match /readings/{id} {
      allow read: if isMember(resource.data.org_id);
    }

    match /alerts/{id} {
      allow read: if isMember(resource.data.org_id);
    }

    match /changes/{id} {
      function isOwnRequest(change) {
        return isOperator(change.org_id)
          && hasExactly(change, ['org_id', 'author_id', 'created_at', 'audience', 'status', 'action'])
          && change.author_id == request.auth.uid
          && change.created_at == request.time
          && change.audience == 'members'
          && change.status == 'pending'
          && isAction(change.action);
      }

      // The app listens for the answer before it has written the request.
      allow get: if resource == null && isOperator(profile().org_id);
      allow read: if isAdmin(resource.data.org_id)
        || (isMember(resource.data.org_id) && resource.data.audience == 'members');
      allow create: if id.matches('[A-Za-z0-9-]{1,64}') && isOwnRequest(request.resource.data);
    }

    match /templates/{id} {
      function isOwn(template) {
        return isOperator(template.org_id) && template.created_by == request.auth.uid;
      }

      function isTemplate(template) {
        return hasExactly(template, ['id', 'org_id', 'created_by', 'shipment'])
          && template.id == id && isPlan(template.shipment);
      }

      allow read: if isMember(resource.data.org_id);
      allow create: if isOwn(request.resource.data) && isTemplate(request.resource.data);
      allow update: if isOwn(resource.data) && isOwn(request.resource.data) && isTemplate(request.resource.data);
      allow delete: if isOwn(resource.data);
    }
  }
}
