use sea_orm::sea_query::OnConflict;
use sea_orm::{EntityTrait, Set};

use super::access::{MemberKey, run_member_transaction};
use crate::entities::community::report::{ActiveModel, Entity, ReportReason};
use crate::error::ApiResult;
use crate::services::rate_limits::REPORT_BY_USER;
use crate::state::AppState;

/// Reports the group's name to the operator. Repeating a report changes nothing.
pub async fn report_group(state: &AppState, key: MemberKey) -> ApiResult<()> {
    REPORT_BY_USER.count_request(state, key.user_id).await?;
    run_member_transaction(state, key, async |transaction, membership| {
        let report = ActiveModel {
            reporter_id: Set(key.user_id),
            group_id: Set(Some(key.group_id)),
            reported_name: Set(Some(membership.group.name)),
            reason: Set(ReportReason::OffensiveName),
            ..Default::default()
        };
        Entity::insert(report)
            .on_conflict(OnConflict::new().do_nothing().to_owned())
            .exec_without_returning(transaction)
            .await?;
        Ok(())
    })
    .await
}
