//! Loads the tracks of stored walks.

use sea_orm::{DatabaseTransaction, EntityTrait, LoaderTrait, QueryOrder};

use crate::concurrency::run_blocking;
use crate::domain::community::trimming::Track;
use crate::domain::walk::Adjustment;
use crate::entities::{segment, walk};
use crate::error::ApiResult;
use crate::schemas::walk::WalkSegment;

pub struct WalkTrack {
    pub walk: walk::Model,
    pub track: Track,
}

pub async fn load_tracks(
    transaction: &DatabaseTransaction,
    batch: &[walk::Model],
) -> ApiResult<Vec<WalkTrack>> {
    let ordered_segments = segment::Entity::find().order_by_asc(segment::Column::Index);
    let segments = batch.load_many(ordered_segments, transaction).await?;
    let rows: Vec<_> = batch.iter().cloned().zip(segments).collect();
    let tracks = run_blocking(|| rows.into_iter().map(decode_track).collect::<Result<_, _>>());
    Ok(tracks.await??)
}

fn decode_track((walk, rows): (walk::Model, Vec<segment::Model>)) -> anyhow::Result<WalkTrack> {
    let segments: Vec<_> = rows.into_iter().map(WalkSegment::from).collect();
    let track = Track::with_adjustment(&segments, Adjustment::from(&walk))?;
    Ok(WalkTrack { walk, track })
}
