//! The routes and covered area within a viewport.

use anyhow::Context;
use chrono::NaiveDate;
use geo::{Coord, LineString};
use h3o::CellIndex;
use sea_orm::prelude::*;
use sea_orm::sea_query::{Asterisk, Func, Query, SelectStatement};
use sea_orm::{
    Condition, ExprTrait, JoinType, Order, QueryOrder, QuerySelect, QueryTrait, raw_sql,
};

use super::moderation::select_blocked_user_ids;
use crate::domain::community::coverage::{
    CellCounts, calculate_area_m2, find_cell_ranges, is_centered_in, merge_cells_for_drawing,
};
use crate::domain::community::plane::encode_points;
use crate::domain::community::viewport::BoundingBox;
use crate::entities::community::route_shape::{self, Column};
use crate::entities::community::{hidden_route, named_walker};
use crate::error::ApiResult;
use crate::schemas::community::{CommunityRoute, CommunityRoutes, CoverageCell, clamp_to_i32};

const MAX_ROUTE_COUNT: usize = 300;
/// Leaves room for the coverage cells in a response of 150,000 bytes.
const MAX_ROUTE_BYTES: usize = 128_000;
/// Detailed polylines are sent for few routes, or for a viewport that shows single streets.
const MAX_DETAILED_ROUTE_COUNT: i64 = 40;
const MAX_DETAILED_HEIGHT_M: f64 = 3_000.0;
/// Above this count, scanning all routes by date finds the newest sooner than sorting the matches.
const DENSE_ROUTE_COUNT: i64 = 3_000;
/// Routes of one date are ordered by their random id, which reveals no time of day.
const NEWEST_FIRST: [(Column, Order); 2] = [
    (Column::WalkedOn, Order::Desc),
    (Column::RouteId, Order::Desc),
];

pub struct MapRequest {
    pub viewer_id: Uuid,
    pub viewport: BoundingBox,
    pub window_start: NaiveDate,
}

pub async fn get_community_routes(
    database: &DatabaseConnection,
    request: &MapRequest,
) -> ApiResult<CommunityRoutes> {
    let ((route_count, routes), cell_counts) = tokio::try_join!(
        load_routes(database, request),
        load_cell_counts(database, request)
    )?;
    let routes = truncate_to_byte_limit(routes);
    let has_omitted_routes = route_count > routes.len() as i64;
    Ok(CommunityRoutes {
        routes,
        route_count: clamp_to_i32(route_count),
        covered_area_m2: calculate_area_m2(&cell_counts).round(),
        coverage_cells: if has_omitted_routes {
            create_coverage_cells(cell_counts)
        } else {
            Vec::new()
        },
    })
}

/// Finds the routes in the viewport through the spatial index.
fn select_by_position(viewport: BoundingBox) -> SelectStatement {
    let create_point = |lng: f64, lat: f64| Func::cust("point").arg(lng).arg(lat);
    let area = Func::cust("box")
        .arg(create_point(viewport.west, viewport.south))
        .arg(create_point(viewport.east, viewport.north));
    Query::select()
        .from_function(
            Func::cust("find_route_shapes").arg(area),
            route_shape::Entity,
        )
        .take()
}

/// Finds the same routes as [`select_by_position`], by filtering the index on the date.
fn select_by_date(viewport: BoundingBox) -> SelectStatement {
    let overlaps_longitudes = Condition::any()
        .add(
            Column::East
                .gte(viewport.west)
                .and(Column::West.lte(viewport.east)),
        )
        .add(Column::East.gte(viewport.west + 360.0))
        .add(Column::West.lte(viewport.east - 360.0));
    Query::select()
        .from(route_shape::Entity)
        .and_where(Column::North.gte(viewport.south))
        .and_where(Column::South.lte(viewport.north))
        .cond_where(overlaps_longitudes)
        .take()
}

async fn count_routes(database: &DatabaseConnection, request: &MapRequest) -> ApiResult<i64> {
    let query = select_by_position(request.viewport)
        .expr(Func::count(Expr::col(Asterisk)))
        .and_where(Column::WalkedOn.gte(request.window_start))
        .take();
    let row = database.query_one(&query).await?;
    Ok(row.context("count(*) returned no row")?.try_get_by(0)?)
}

/// Selects the newest 300 routes that the viewer has not hidden or blocked.
fn select_newest_route_ids(request: &MapRequest, route_count: i64) -> SelectStatement {
    let hidden_route_ids = hidden_route::Entity::find()
        .select_only()
        .column(hidden_route::Column::RouteId)
        .filter(hidden_route::Column::UserId.eq(request.viewer_id));
    let mut routes = if route_count > DENSE_ROUTE_COUNT {
        select_by_date(request.viewport)
    } else {
        select_by_position(request.viewport)
    };
    routes
        .column(Column::RouteId)
        .and_where(Column::WalkedOn.gte(request.window_start))
        .and_where(Column::RouteId.not_in_subquery(hidden_route_ids.into_query()))
        .and_where(Column::UserId.not_in_subquery(select_blocked_user_ids(request.viewer_id)))
        .order_by_columns(NEWEST_FIRST)
        .limit(MAX_ROUTE_COUNT as u64)
        .take()
}

/// Returns the number of routes, and the newest of them.
async fn load_routes(
    database: &DatabaseConnection,
    request: &MapRequest,
) -> ApiResult<(i64, Vec<CommunityRoute>)> {
    let route_count = count_routes(database, request).await?;
    let is_detailed = route_count <= MAX_DETAILED_ROUTE_COUNT
        || request.viewport.get_height_m() <= MAX_DETAILED_HEIGHT_M;
    let polyline_column = if is_detailed {
        Column::Polylines
    } else {
        Column::OverviewPolylines
    };
    let walker = route_shape::Entity::belongs_to(named_walker::Entity)
        .from(Column::UserId)
        .to(named_walker::Column::UserId);
    let routes = route_shape::Entity::find()
        .select_only()
        .column(Column::RouteId)
        .columns([
            named_walker::Column::DisplayName,
            named_walker::Column::WalkerHandle,
        ])
        .column_as(Column::UserId.eq(request.viewer_id), "is_current_user")
        .column_as(polyline_column, "polylines")
        .join(JoinType::LeftJoin, walker.into())
        .filter(Column::RouteId.in_subquery(select_newest_route_ids(request, route_count)))
        .order_by_desc(Column::WalkedOn)
        .order_by_desc(Column::RouteId)
        .into_model::<CommunityRoute>()
        .all(database)
        .await?;
    let is_complete = routes.len() < MAX_ROUTE_COUNT;
    Ok((
        if is_complete {
            routes.len() as i64
        } else {
            route_count
        },
        routes,
    ))
}

fn truncate_to_byte_limit(routes: Vec<CommunityRoute>) -> Vec<CommunityRoute> {
    let mut json = Vec::with_capacity(MAX_ROUTE_BYTES);
    routes
        .into_iter()
        .take_while(|route| {
            serde_json::to_writer(&mut json, route).is_ok() && json.len() <= MAX_ROUTE_BYTES
        })
        .collect()
}

async fn load_cell_counts(
    database: &DatabaseConnection,
    request: &MapRequest,
) -> ApiResult<CellCounts> {
    let (first_cells, last_cells): (Vec<i64>, Vec<i64>) = find_cell_ranges(&request.viewport)
        .iter()
        .map(|range| (range.start().cast_signed(), range.end().cast_signed()))
        .unzip();
    // Aggregating each range separately prevents a plan that joins the ranges to a full scan.
    let statement = raw_sql!(
        Postgres,
        "SELECT cells, counts
         FROM unnest({first_cells}, {last_cells}) AS ranges (first_cell, last_cell), LATERAL (
             SELECT array_agg(cell) AS cells, array_agg(CASE
                 WHEN last_walked_dates[1] >= {request.window_start} THEN cell_count
                 ELSE (
                     SELECT sum(daily.count)::integer
                     FROM unnest(last_walked_dates, daily_cell_counts) AS daily (date, count)
                     WHERE daily.date >= {request.window_start}
                 )
             END) AS counts
             FROM coverage_rollups
             WHERE cell BETWEEN first_cell AND last_cell
                 AND {request.window_start} <= ANY (last_walked_dates)
             HAVING count(*) > 0
         ) AS range_counts"
    );
    let mut cell_counts = CellCounts::new();
    for row in database.query_all_raw(statement).await? {
        let (cells, counts): (Vec<i64>, Vec<i32>) = row.try_get_many_by_index()?;
        for (cell, count) in cells.into_iter().zip(counts) {
            let cell =
                CellIndex::try_from(cell.cast_unsigned()).context("stored H3 index is invalid")?;
            if is_centered_in(cell, &request.viewport) {
                cell_counts.insert(cell, count.cast_unsigned());
            }
        }
    }
    Ok(cell_counts)
}

fn create_coverage_cells(cell_counts: CellCounts) -> Vec<CoverageCell> {
    let cell_counts = merge_cells_for_drawing(cell_counts);
    let max_count = cell_counts.values().copied().max().unwrap_or(1);
    cell_counts
        .into_iter()
        .map(|(cell, count)| {
            let mut ring: LineString = cell
                .boundary()
                .iter()
                .map(|vertex| Coord {
                    x: vertex.lng(),
                    y: vertex.lat(),
                })
                .collect();
            ring.close();
            CoverageCell {
                outline: encode_points(ring),
                intensity: (count as f32 / max_count as f32).sqrt(),
            }
        })
        .collect()
}
