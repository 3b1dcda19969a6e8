//! The conflict rule of `shared` and `group_ids`. A change that reveals less always applies. One
//! that reveals more applies only if its phone had seen the latest withdrawal.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::entities::walk;
use crate::schemas::walk::WalkUpload;

const MAX_REQUEST_TIMES: usize = 50;

pub fn update_sharing(walk: &mut walk::Model, upload: &WalkUpload) {
    let may_share = follows_latest_withdrawal(
        walk.withdrawal_id,
        upload.known_withdrawal_ids.as_deref(),
        is_new_request(walk, upload, &walk.share_request_times),
    );
    match upload.shared {
        Some(false) => {
            let generated_id = walk.shared.then(Uuid::new_v4);
            walk.withdrawal_id = upload.withdrawal_id.or(generated_id).or(walk.withdrawal_id);
            walk.shared = false;
        }
        Some(true) if may_share => {
            walk.shared = true;
            record_request(&mut walk.share_request_times, upload);
        }
        _ => {}
    }
}

pub fn update_group_ids(walk: &mut walk::Model, upload: &WalkUpload) {
    let Some(group_ids) = &upload.group_ids else {
        return;
    };
    let may_add = follows_latest_withdrawal(
        walk.group_withdrawal_id,
        upload.known_group_withdrawal_ids.as_deref(),
        is_new_request(walk, upload, &walk.group_request_times),
    );
    let removes_group = walk.group_ids.iter().any(|id| !group_ids.contains(id));
    if removes_group || group_ids.is_empty() {
        let new_id = upload
            .group_withdrawal_id
            .or(removes_group.then(Uuid::new_v4));
        walk.group_withdrawal_id = new_id.or(walk.group_withdrawal_id);
        walk.group_ids.retain(|id| group_ids.contains(id));
    }
    if may_add && !group_ids.is_empty() {
        walk.group_ids.clone_from(group_ids);
        record_request(&mut walk.group_request_times, upload);
    }
}

fn follows_latest_withdrawal(
    withdrawal_id: Option<Uuid>,
    known_ids: Option<&[Uuid]>,
    is_new_request: bool,
) -> bool {
    match known_ids {
        Some(known_ids) => withdrawal_id.is_none_or(|id| known_ids.contains(&id)),
        None => is_new_request,
    }
}

/// For a client that sends no withdrawal ids, the clocks decide, and a retry is recognised by its time.
fn is_new_request(
    walk: &walk::Model,
    upload: &WalkUpload,
    request_times: &[DateTime<Utc>],
) -> bool {
    upload.updated_at >= walk.updated_at && !request_times.contains(&upload.updated_at)
}

fn record_request(request_times: &mut Vec<DateTime<Utc>>, upload: &WalkUpload) {
    if !request_times.contains(&upload.updated_at) {
        request_times.insert(0, upload.updated_at);
        request_times.truncate(MAX_REQUEST_TIMES);
    }
}
