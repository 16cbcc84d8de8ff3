//! Valid values for every field, so that a request fails only for the reason under test.

use std::cell::Cell;

use jiff::SignedDuration;
use serde_json::{Value, json};
use shopbell_dev::phone_client::PhoneClient;
use uuid::Uuid;

use super::operations::Field;
use crate::{
    calls::fixtures::{CUSTOMER_NUMBER, TestLine},
    contacts::create_label,
    texts::upload_sample_image,
};

pub struct Samples {
    /// Keyed by schema name, field name or format.
    values: Value,
    generated_phone_count: Cell<u32>,
}

impl Samples {
    /// Gives the line's owner one record of each kind.
    pub async fn create_for(line: &TestLine) -> Self {
        let owner = &line.owner;
        let create_record = async |path, body| owner.post(path, body).await.expect_success();
        let call = line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;
        let label_id = create_label(owner, "Clients").await;
        let contact = json!({ "name": "Ana", "phones": [CUSTOMER_NUMBER], "labelIds": [label_id] });
        let message =
            json!({ "id": Uuid::now_v7(), "remoteNumber": CUSTOMER_NUMBER, "body": "Hi" });
        let campaign = json!({ "name": "Sale", "labelIds": [label_id], "body": "Hi" });
        let reply = json!({ "title": "Rates", "body": "$95" });
        let values = json!({
            "AttachmentId": upload_sample_image(owner).await["id"],
            "CallId": call["id"],
            "CampaignId": create_record("/campaigns", campaign).await["id"],
            "ContactId": create_record("/contacts", contact).await["id"],
            "LabelId": label_id,
            "MessageId": create_record("/messages", message).await["id"],
            "SavedReplyId": create_record("/saved-replies", reply).await["id"],
            "ThreadId": call["threadId"],
            "UserId": owner.user_id,
            "VoicemailId": call["voicemail"]["id"],
            "color": "#3572F0",
            "country": "US",
            "digits": "1",
            "dndOn": true,
            "e164": "+14155559000",
            "email": "ana@example.com",
            "extension": "wav",
            "fileId": call["id"],
            "offer": PhoneClient::create_offer().await.unwrap().offer,
            "remoteNumber": CUSTOMER_NUMBER,
            "timezone": "America/Los_Angeles",
            "date-time": line.app.state.now() + SignedDuration::from_mins(1),
        });
        Self {
            values,
            generated_phone_count: Cell::new(0),
        }
    }

    pub fn get_record_id(&self, field: &Field) -> Value {
        let id = self.values[field.type_name].clone();
        assert!(id.is_string(), "{} has no sample record", field.type_name);
        id
    }

    pub fn build_value(&self, field: &Field) -> Value {
        let format = field.schema["format"].as_str().unwrap_or_default();
        let known_values = [
            &self.values[field.get_name()],
            &self.values[format],
            &field.schema["example"],
            &field.schema["enum"][0],
        ];
        match known_values.into_iter().find(|value| !value.is_null()) {
            // The client generates the ID of a new message or call.
            _ if field.pointer == "/body/id" => json!(Uuid::now_v7()),
            _ if field.type_name.ends_with("Id") => self.get_record_id(field),
            Some(value) => value.clone(),
            None if format == "uuid" => json!(Uuid::now_v7()),
            None => self.generate_value(field),
        }
    }

    fn generate_value(&self, field: &Field) -> Value {
        let children = field.list_children().into_iter();
        match field.get_json_type() {
            "object" => children
                .map(|child| (child.get_name().to_owned(), self.build_value(&child)))
                .collect(),
            "array" => children.map(|child| self.build_value(&child)).collect(),
            "boolean" => json!(false),
            "integer" | "number" => json!(1),
            _ if field.get_name() == "phones" => json!(self.generate_unsaved_number()),
            _ => json!("Text"),
        }
    }

    fn generate_unsaved_number(&self) -> String {
        self.generated_phone_count.update(|count| count + 1);
        format!("+1510555{:04}", self.generated_phone_count.get())
    }
}
