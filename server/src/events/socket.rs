//! The WebSocket behind `GET /events`. No other file uses actix-web-actors.

use std::time::{Duration, Instant};

use actix::{Actor, ActorContext, AsyncContext, StreamHandler};
use actix_web::{HttpRequest, HttpResponse, web::Payload};
use actix_web_actors::ws::{Message, ProtocolError, WebsocketContext, WsResponseBuilder};

use super::{Event, bus::EventStream};
use crate::error::{ApiError, ApiResult};

/// A client offers the subprotocols `bearer` and its token, which keeps the token out of the URL.
pub const SOCKET_PROTOCOL: &str = "bearer";

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const CLIENT_TIMEOUT: Duration = Duration::from_secs(60);
/// Clients send only control frames.
const MAX_FRAME_SIZE: usize = 1024;

pub fn start_socket(
    request: &HttpRequest,
    payload: Payload,
    events: EventStream,
) -> ApiResult<HttpResponse> {
    let socket = EventSocket {
        events: Some(events),
        last_frame_at: Instant::now(),
    };
    WsResponseBuilder::new(socket, request, payload)
        .protocols(&[SOCKET_PROTOCOL])
        .frame_size(MAX_FRAME_SIZE)
        .start()
        .map_err(|error| ApiError::invalid_request(error.to_string()))
}

struct EventSocket {
    events: Option<EventStream>,
    last_frame_at: Instant,
}

fn send_event(context: &mut WebsocketContext<EventSocket>, event: &Event) {
    context.text(serde_json::json!(event).to_string());
}

impl Actor for EventSocket {
    type Context = WebsocketContext<Self>;

    fn started(&mut self, context: &mut Self::Context) {
        send_event(context, &Event::Ready);
        if let Some(events) = self.events.take() {
            context.add_stream(events);
        }
        context.run_interval(HEARTBEAT_INTERVAL, |socket, context| {
            if socket.last_frame_at.elapsed() > CLIENT_TIMEOUT {
                return context.stop();
            }
            // JavaScript cannot observe a ping, so the app gets an event as well.
            context.ping(b"");
            send_event(context, &Event::Heartbeat);
        });
    }
}

impl StreamHandler<Event> for EventSocket {
    fn handle(&mut self, event: Event, context: &mut Self::Context) {
        send_event(context, &event);
    }

    fn finished(&mut self, context: &mut Self::Context) {
        context.close(None);
        context.stop();
    }
}

impl StreamHandler<Result<Message, ProtocolError>> for EventSocket {
    fn handle(&mut self, frame: Result<Message, ProtocolError>, context: &mut Self::Context) {
        self.last_frame_at = Instant::now();
        match frame {
            Ok(Message::Ping(payload)) => context.pong(&payload),
            Ok(Message::Close(reason)) => {
                context.close(reason);
                context.stop();
            }
            Ok(_) => {}
            Err(_) => context.stop(),
        }
    }
}
