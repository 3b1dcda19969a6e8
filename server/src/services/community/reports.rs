//! Reports about routes and names, which wait until the operator deletes them.

use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::{ExprTrait, QuerySelect, QueryTrait, SelectExt, Set};

use super::moderation::insert_if_missing;
use crate::entities::community::report::{ActiveModel, Column, Entity, ReportReason};
use crate::entities::community::{named_walker, route_shape};
use crate::error::{ApiError, ApiResult};
use crate::schemas::community::ReportRequest;
use crate::state::AppState;

const REMINDER_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Stores a report. Repeating one changes nothing.
pub async fn create_report(
    state: &AppState,
    user_id: Uuid,
    request: ReportRequest,
) -> ApiResult<()> {
    let mut report = ActiveModel {
        reporter_id: Set(user_id),
        reason: Set(request.reason),
        ..Default::default()
    };
    match find_reported_walker(&state.database, &request).await? {
        Some(walker) => {
            report.reported_user_id = Set(Some(walker.user_id));
            report.reported_name = Set(Some(walker.display_name));
        }
        None => report.route_id = Set(request.route_id),
    }
    insert_if_missing(state, user_id, report).await
}

/// Returns `None` for a report about a route. One about the name on a route is about its walker,
/// so that it outlives the walk.
async fn find_reported_walker(
    database: &DatabaseConnection,
    request: &ReportRequest,
) -> ApiResult<Option<named_walker::Model>> {
    match (request.route_id, request.walker_handle) {
        (Some(route_id), _) if request.reason == ReportReason::OffensiveName => {
            let owner_id = route_shape::Entity::find_by_id(route_id)
                .select_only()
                .column(route_shape::Column::UserId);
            Ok(named_walker::Entity::find()
                .filter(named_walker::Column::UserId.in_subquery(owner_id.into_query()))
                .one(database)
                .await?)
        }
        (Some(_), _) => Ok(None),
        (None, Some(handle)) => {
            let walker = named_walker::Entity::find_by_id(handle)
                .one(database)
                .await?;
            walker.map(Some).ok_or(ApiError::NotFound)
        }
        (None, None) => Err(ApiError::invalid_value(
            "route_id",
            "route_id or walker_handle is required",
        )),
    }
}

/// Returns the ids of all reports if any is new or due for a reminder, and otherwise none.
pub async fn list_reports_for_reminder(
    database: &DatabaseConnection,
    now: DateTimeUtc,
) -> Result<Vec<i64>, DbErr> {
    let is_due = Column::NotifiedAt
        .is_null()
        .or(Column::NotifiedAt.lte(now - REMINDER_INTERVAL));
    if !Entity::find().filter(is_due).exists(database).await? {
        return Ok(Vec::new());
    }
    Entity::find()
        .select_only()
        .column(Column::Id)
        .into_tuple()
        .all(database)
        .await
}

pub async fn mark_reports_notified(
    database: &DatabaseConnection,
    report_ids: Vec<i64>,
    now: DateTimeUtc,
) -> Result<(), DbErr> {
    Entity::update_many()
        .col_expr(Column::NotifiedAt, now.into())
        .filter(Column::Id.eq_any(report_ids))
        .exec(database)
        .await?;
    Ok(())
}
