//! Replaces the stored network with a new one, and writes only the rows that differ.

use std::collections::BTreeMap;

use chrono::DateTime;
use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    DatabaseTransaction, IntoActiveModel, Iterable, QueryOrder, QuerySelect, Set, TransactionTrait,
};
use turas_streets::cells::get_cell;
use turas_streets::{Network, PreviousNetwork, PreviousSection, Section, Street, inherit_ids};

use super::splits::copy_group_records;
use crate::clients::database::INSERT_BATCH_SIZE;
use crate::domain::geometry::{decode_polyline, encode_polyline};
use crate::entities::outbox_job::Job;
use crate::entities::streets::{street, street_import, street_section};
use crate::services::outbox::enqueue_job;

const PAGE_SIZE: usize = 100_000;

type StoredStreets = BTreeMap<i32, street::Model>;
type StoredSections = BTreeMap<i32, street_section::Model>;

pub async fn replace_network(
    database: &DatabaseConnection,
    mut network: Network,
    report_progress: impl Fn(&str),
) -> anyhow::Result<()> {
    let transaction = database.begin().await?;
    let import_id = insert_import(&transaction).await?;

    report_progress("Comparing with the stored streets");
    let streets = street::Entity::find().all(&transaction).await?;
    let stored_streets = streets.into_iter().map(|row| (row.id, row)).collect();
    let mut stored_sections = load_sections(&transaction).await?;
    inherit_ids(
        &mut network,
        &decode_network(&stored_streets, &stored_sections)?,
    );

    write_streets(&transaction, import_id, network.streets, &stored_streets).await?;
    let section_count = network.sections.len();
    for (index, page) in network.sections.chunks(PAGE_SIZE).enumerate() {
        report_progress(&format!(
            "Storing sections: {}%",
            100 * index * PAGE_SIZE / section_count
        ));
        write_sections(&transaction, import_id, page, &mut stored_sections).await?;
    }
    retire_sections(&transaction, import_id, stored_sections).await?;

    transaction
        .execute_unprepared("ANALYZE streets, street_sections")
        .await?;
    copy_group_records(&transaction, import_id).await?;
    let job = Job::MatchWalks {
        import_id,
        after_walk_id: Uuid::nil(),
    };
    enqueue_job(&transaction, job, DateTime::UNIX_EPOCH).await?;
    Ok(transaction.commit().await?)
}

/// Returns the new import's id. The lock makes a second import wait, and blocks no reader.
async fn insert_import(transaction: &DatabaseTransaction) -> Result<i32, DbErr> {
    transaction
        .execute_unprepared("LOCK street_imports IN SHARE ROW EXCLUSIVE MODE")
        .await?;
    let import_count = street_import::Entity::find().count(transaction).await?;
    let row = street_import::ActiveModel {
        id: Set(import_count as i32 + 1),
        ..Default::default()
    };
    Ok(row.insert(transaction).await?.id)
}

/// Reads in pages, because undecoded rows take several times the memory of their models.
async fn load_sections(transaction: &DatabaseTransaction) -> Result<StoredSections, DbErr> {
    let mut sections = StoredSections::new();
    loop {
        let last_id = sections.last_key_value().map_or(0, |(&id, _)| id);
        let page = street_section::Entity::find()
            .filter(street_section::Column::Id.gt(last_id))
            .order_by_asc(street_section::Column::Id)
            .limit(PAGE_SIZE as u64)
            .all(transaction)
            .await?;
        if page.is_empty() {
            return Ok(sections);
        }
        sections.extend(page.into_iter().map(|row| (row.id, row)));
    }
}

fn decode_network(
    streets: &StoredStreets,
    sections: &StoredSections,
) -> anyhow::Result<PreviousNetwork> {
    let sections = sections.values().map(|row| {
        Ok(PreviousSection {
            id: row.id,
            street_id: row.street_id,
            line: decode_polyline(&row.polyline)?,
            retired_by_import_id: row.retired_by_import_id,
        })
    });
    Ok(PreviousNetwork {
        street_names: streets
            .values()
            .map(|row| (row.id, row.name.clone()))
            .collect(),
        sections: sections.collect::<anyhow::Result<_>>()?,
    })
}

async fn write_streets(
    transaction: &DatabaseTransaction,
    import_id: i32,
    streets: Vec<Street>,
    stored_streets: &StoredStreets,
) -> Result<(), DbErr> {
    let changed_rows = streets.into_iter().filter_map(|street| {
        let stored = stored_streets.get(&street.id);
        let row = street::Model {
            id: street.id,
            created_by_import_id: stored.map_or(import_id, |row| row.created_by_import_id),
            predecessor_id: stored.map_or(street.predecessor_id, |row| row.predecessor_id),
            name: street.name.short,
            unique_name: street.name.unique,
        };
        (stored != Some(&row)).then(|| row.into_active_model())
    });
    upsert_rows(transaction, changed_rows.collect()).await
}

/// Removes each of `sections` from `stored_sections`, which leaves those that the import lacks.
async fn write_sections(
    transaction: &DatabaseTransaction,
    import_id: i32,
    sections: &[Section],
    stored_sections: &mut StoredSections,
) -> anyhow::Result<()> {
    let mut changed_rows = Vec::new();
    for section in sections {
        let stored = stored_sections.get(&section.id);
        let midpoint = section.calculate_midpoint();
        let row = street_section::Model {
            id: section.id,
            street_id: section.street_id,
            cell: get_cell(midpoint),
            midpoint_lat: midpoint.y,
            midpoint_lng: midpoint.x,
            length_m: section.calculate_length_m(),
            created_by_import_id: stored.map_or(import_id, |row| row.created_by_import_id),
            retired_by_import_id: None,
            predecessor_id: stored.map_or(section.predecessor_id, |row| row.predecessor_id),
            is_carriageway: section.is_carriageway,
            polyline: encode_polyline(section.line.coords().copied())?,
        };
        if stored_sections.remove(&section.id).as_ref() != Some(&row) {
            changed_rows.push(row.into_active_model());
        }
    }
    Ok(upsert_rows(transaction, changed_rows).await?)
}

async fn upsert_rows<A: ActiveModelTrait>(
    transaction: &DatabaseTransaction,
    rows: Vec<A>,
) -> Result<(), DbErr>
where
    <A::Entity as EntityTrait>::Model: IntoActiveModel<A>,
{
    let on_conflict = OnConflict::column("id")
        .update_columns(<A::Entity as EntityTrait>::Column::iter())
        .to_owned();
    for batch in rows.chunks(INSERT_BATCH_SIZE) {
        A::Entity::insert_many(batch.to_vec())
            .on_conflict(on_conflict.clone())
            .exec_without_returning(transaction)
            .await?;
    }
    Ok(())
}

async fn retire_sections(
    transaction: &DatabaseTransaction,
    import_id: i32,
    sections: StoredSections,
) -> Result<(), DbErr> {
    street_section::Entity::update_many()
        .col_expr(street_section::Column::RetiredByImportId, import_id.into())
        .filter(street_section::Column::Id.eq_any(sections.into_keys()))
        .filter(street_section::Column::RetiredByImportId.is_null())
        .exec(transaction)
        .await?;
    Ok(())
}
